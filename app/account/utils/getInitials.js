/** Returns the first letters of the first two words, in upper case. */
export function getInitials(displayName) {
  const words = displayName.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join('');
}
