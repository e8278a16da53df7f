import { drawCircle, drawStar, fillPaths, strokePaths, transformLayers } from '../shapes.js';

const GRAPE_CENTRES = [
  [88, 88],
  [97, 88],
  [106, 89],
  [92, 96],
  [101, 96],
  [96, 104],
];

const PORRO = [
  fillPaths(
    'cream',
    'M24 98C26 82 42 68 42 50Q42 34 30 22L41 14Q54 30 54 50Q54 62 60 72L101 40 103 42 71 88Q76 98 72 103Q70 107 62 107H32Q23 107 24 98Z',
  ),
  fillPaths('darkRed', 'M36 78H59L61 79 72 72 66 87Q73 103 62 103.5H33Q27 103 28 97Q29 89 36 78Z'),
  strokePaths('pink', 2, 'M38 85Q34 91 34 97'),
  strokePaths('primary', 4, 'M29 22 41 13'),
  fillPaths('red', 'M108 44q6 8 0 9q-5-1 0-9Z'),
  fillPaths('green', 'M96 84Q84 80 86 70Q98 72 96 84ZM97 83Q100 72 111 75Q108 84 97 83Z'),
  fillPaths(
    'gold',
    ...GRAPE_CENTRES.map(([x, y]) => drawCircle(x, y, 4.4)),
    drawStar(76, 26, 6),
    drawStar(20, 56, 4),
  ),
];

const PRAWN_AND_MUSSEL = [
  strokePaths('red', 5, 'M-5-15C-13-24 0-33 7-24'),
  fillPaths('red', 'M6-25 13-23 8-17Z'),
  fillPaths('ink', 'M12-7Q16-20 26-15Q28-5 12-7Z'),
  fillPaths(
    'darkGreen',
    drawCircle(3, -13, 1.8),
    drawCircle(15, -26, 1.8),
    drawCircle(29, -3, 1.8),
  ),
  strokePaths('cream', 1.2, 'M-15-25l2-2M-1-21h3M-12-14l1 2M18-2l3 1'),
];

const PAELLA = transformLayers('translate(60 60)', [
  strokePaths('primary', 4, 'M-38-11H-46q-5 0-5 5V6q0 5 5 5H-38M38-11H46q5 0 5 5V6q0 5-5 5H38'),
  fillPaths('ink', drawCircle(0, 0, 41)),
  fillPaths('orange', drawCircle(0, 0, 37)),
  fillPaths('gold', drawCircle(0, 0, 34)),
  ...[0, 120, 240].flatMap((degrees) => transformLayers(`rotate(${degrees})`, PRAWN_AND_MUSSEL)),
  fillPaths('cream', 'M-8-3H8a8 8 0 0 1-16 0Z', drawStar(-42, -42, 6), drawStar(46, 36, 4)),
  strokePaths('gold', 1, 'M0-2V3M0-2-4 1M0-2 4 1'),
]);

export const GASTRONOMY_MOTIFS = [PORRO, PAELLA];
