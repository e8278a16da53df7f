import { Parser } from 'htmlparser2';

import { cleanText } from './text.js';

const HTML_PATTERN =
  /<\/?(p|br|div|span|a|b|i|u|em|strong|ul|ol|li|h\d)( [\w-]+=[^<>]*| ?\/)?>|&#?\w{2,8};/i;
const LINE_BREAK_TAG_PATTERN = /<(p|br|div|li)\b/i;
// A source that shortens its HTML can cut it inside a tag.
const CUT_TAG_PATTERN = /<\/?[a-z]+(?: [^<>]{0,200})?(?=(\.{3}|…)$)/;

const BLOCK_TAGS = new Set('p div ul ol table td th hr blockquote h1 h2 h3 h4 h5 h6'.split(' '));
const HIDDEN_TAGS = new Set(['script', 'style']);

function convertHtml(html) {
  let text = '';
  let isHidden = false;
  const parser = new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAGS.has(name);
      if (BLOCK_TAGS.has(name)) text += '\n\n';
      if (name === 'br') text += '\n';
      if (name === 'li') text += '\n• ';
    },
    ontext(content) {
      if (!isHidden) text += content.replaceAll('\n', ' ');
    },
    onclosetag(name) {
      isHidden = false;
      if (BLOCK_TAGS.has(name)) text += '\n\n';
    },
  });
  parser.end(html);
  return cleanText(text).replace(/^•\n+/gm, '• ');
}

/** Converts formatting tags and entities. Other text, such as `<12 anys`, is returned as it is. */
export function stripHtml(sourceText) {
  const text = sourceText.replace(CUT_TAG_PATTERN, '');
  if (!HTML_PATTERN.test(text)) return text;
  return convertHtml(LINE_BREAK_TAG_PATTERN.test(text) ? text : text.replaceAll('\n', '<br>'));
}
