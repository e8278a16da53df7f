/**
 * Returns the text as lower-case words separated by one space, without accents or punctuation.
 * The Catalan `l·l` becomes `ll`.
 */
export function normaliseText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/l[·•.]l/g, 'll')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Joins the parts that are neither null nor empty. */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}
