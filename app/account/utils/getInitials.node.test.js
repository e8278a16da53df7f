import { getInitials } from './getInitials.js';

test.each([
  ['Anna Puig', 'AP'],
  ['àlex', 'À'],
  [' Maria del Carme  Vila ', 'MV'],
  ['🎺 Banda', '🎺B'],
  [' ', ''],
])('getInitials(%j) returns %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
