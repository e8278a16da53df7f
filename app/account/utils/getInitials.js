/** Returns the first letters of the first and the last word, in upper case. */
export function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  const words = [firstWord, otherWords.at(-1)].filter(Boolean);
  return words.map((word) => [...word][0].toUpperCase()).join('');
}
