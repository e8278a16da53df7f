const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;

/** Prefixes `https://` to typed text that has no scheme, such as `example.cat/festa`. */
export function addDefaultScheme(text) {
  const url = text.trim();
  return url === '' || SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}
