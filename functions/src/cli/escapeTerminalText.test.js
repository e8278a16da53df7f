import { escapeTerminalText } from './escapeTerminalText.js';

test.each([
  ['Col·lecció d’art 🎨', 'Col·lecció d’art 🎨'],
  ['\u001b[2JConcert\u009b', '\\u001b[2JConcert\\u009b'],
  ['Concert\r\nImported: 0 created', 'Concert Imported: 0 created'],
  ['\u202egpj.exe', '\\u202egpj.exe'],
])('escapeTerminalText makes case %# printable', (text, expectedText) => {
  expect(escapeTerminalText(text)).toBe(expectedText);
});
