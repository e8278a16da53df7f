/** Returns the named variables of `environment`, or throws an error that names the missing ones. */
export function readRequiredVariables(environment, names) {
  const missingNames = names.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See docs/deployment.md.`,
    );
  }
  return Object.fromEntries(names.map((name) => [name, environment[name].trim()]));
}
