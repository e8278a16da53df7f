const INVISIBLE_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\ufeff]/g;
// Most cells are printable Latin text with single spaces, which needs only trimming.
const UNCLEAN_PATTERN = /[^ -~·À-ÿ’€]| {2}/;
const MAX_QUOTED_LENGTH = 60;

/** Returns well-formed NFC text without control characters or repeated spaces and blank lines. */
export function cleanText(text) {
  if (!UNCLEAN_PATTERN.test(text)) return text.trim();
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function toSingleLine(text) {
  return text.replace(/\n+/g, ' ');
}

/** Returns at most maxLength characters, cut after a word where possible and ending in `…`. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1;
  return `${text.slice(0, endIndex).replace(/[,;:.\ud800-\udbff]$/, '')}…`;
}

/** Formats a cell's value for a message. */
export function quoteValue(text) {
  return `"${truncateText(toSingleLine(text), MAX_QUOTED_LENGTH)}"`;
}
