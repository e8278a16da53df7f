import { compile } from 'html-to-text';

const INVISIBLE_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\ufeff]/g;
const HTML_PATTERN =
  /<\/?(p|br|div|span|a|b|i|u|em|strong|ul|ol|li|h\d)( [\w-]+=[^<>]*| ?\/)?>|&#?\w{2,8};/i;
// A source that shortens its HTML can cut it inside a tag.
const CUT_TAG_PATTERN = /<\/?[a-z]+(?: [^<>]{0,200})?(?=(\.{3}|…)$)/;
const MAX_QUOTED_LENGTH = 60;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'block' },
    { selector: 'td', format: 'block' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Returns well-formed NFC text without control characters or repeated spaces and blank lines. */
export function cleanText(text) {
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

/** Converts formatting tags and entities. Other text, such as `<12 anys`, is returned as it is. */
export function stripHtml(sourceText) {
  const text = sourceText.replace(CUT_TAG_PATTERN, '');
  if (!HTML_PATTERN.test(text)) return text;
  const hasLineBreakTags = /<(p|br|div|li)\b/i.test(text);
  return cleanText(convertHtml(hasLineBreakTags ? text : text.replaceAll('\n', '<br>')));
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
