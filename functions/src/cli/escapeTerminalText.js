// Control characters start escape sequences; bidirectional controls reorder the displayed line.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

/**
 * Returns the text as one line that a terminal prints literally: line breaks and tabs become a
 * space, and every other control character becomes a `\uXXXX` escape.
 */
export function escapeTerminalText(text) {
  return text
    .replace(/[\t\r\n]+/g, ' ')
    .replace(
      UNSAFE_CHARACTER_PATTERN,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}
