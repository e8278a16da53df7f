import { normaliseText } from './text.js';

test.each([
  ['  MATARÓ ', 'mataro'],
  ['L’Hospitalet', 'l hospitalet'],
  ['Col·lecció', 'colleccio'],
  ['Col.lecció', 'colleccio'],
  ['Vila-seca (Tarragonès)', 'vila seca tarragones'],
  ["Plaça 1 d'Octubre", 'placa 1 d octubre'],
])('normaliseText(%j) is %j', (text, expected) => {
  expect(normaliseText(text)).toBe(expected);
});
