/** Returns a getter that calls buildValue on first use, which keeps it out of the app's start. */
export function createLazyValue(buildValue) {
  let value;
  return () => (value ??= buildValue());
}
