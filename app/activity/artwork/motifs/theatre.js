import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawStar,
  fillPaths,
  MIRROR_TRANSFORM,
  strokePaths,
  transformLayers,
} from '../shapes.js';

const MASK_OUTLINE = 'M-23-26Q0-18 23-26C28 6 16 30 0 30S-28 6-23-26Z';

const MASKS = [
  strokePaths('secondary', 2.5, 'M18 32C4 44 20 56 10 72M104 50C118 62 102 76 110 92'),
  ...transformLayers('translate(42 46) rotate(-14)', [
    fillPaths('gold', MASK_OUTLINE),
    fillPaths(
      'ink',
      'M-17-3Q-14-11-5-9Q-7 0-17-3ZM17-3Q7 0 5-9Q14-11 17-3ZM-10 19C-8 6 8 6 10 19Q0 15-10 19Z',
    ),
  ]),
  ...transformLayers('translate(76 70) rotate(13)', [
    fillPaths('cream', MASK_OUTLINE),
    fillPaths(
      'ink',
      'M-17-5Q-11-15-4-5Q-11-8-17-5ZM17-5Q11-8 4-5Q11-15 17-5ZM-13 7Q0 12 13 7C10 25-10 25-13 7Z',
    ),
    fillPaths('red', drawCircle(-16, 2, 3.2), drawCircle(16, 2, 3.2)),
  ]),
  fillPaths('cream', drawStar(90, 22, 6), drawStar(28, 92, 4)),
];

const CURTAIN = [
  fillPaths('primary', 'M8 12H44C44 40 34 58 20 68Q28 84 28 105H8Z'),
  strokePaths('darkPrimary', 1.6, 'M33 22C32 42 26 56 16 66M21 22Q21 48 13 64M16 74q4 14 3 30'),
  strokePaths('gold', 3, 'M9 70 20 68'),
];

const DANCER_ON_STAGE = [
  fillPaths('ink', drawRect(8, 12, 104, 93)),
  fillPaths('halo', 'M54 14H66L88 102H32Z'),
  fillPaths('gold', drawEllipse(60, 103, 29, 5)),
  strokePaths('skin', 3.2, 'M59 80V102M63 79 75 86 62 92M57 61Q44 54 53 42M63 61Q74 62 81 54'),
  fillPaths('cream', 'M55 59H65L63 71Q74 72 78 79Q60 87 42 79Q46 72 57 71Z'),
  fillPaths('wood', drawCircle(60, 51, 5.6), drawCircle(61, 44, 3)),
  fillPaths('skin', drawCircle(60, 53, 4.6)),
  ...CURTAIN,
  ...transformLayers(MIRROR_TRANSFORM, CURTAIN),
  fillPaths('darkPrimary', 'M8 10H112V18q-13 12-26 0q-13 12-26 0q-13 12-26 0q-13 12-26 0Z'),
  strokePaths('gold', 3, 'M7 10H113'),
];

const MARIONETTE = [
  strokePaths('cream', 0.8, 'M30 20V52M90 12V66M60 16V32M76 14V86'),
  strokePaths('orange', 4, 'M28 20 92 12M50 9 70 23'),
  strokePaths(
    'secondary',
    5.5,
    'M55 80 50 92 50 103M65 80 76 87 73 98M52 60 40 64 31 54M68 60 79 70 89 67',
  ),
  fillPaths('primary', 'M51 56H69L72 83H48Z'),
  fillPaths('gold', 'M60 62l5 8-5 8-5-8Z', drawEllipse(47, 105, 6, 3), drawEllipse(76, 100, 6, 3)),
  fillPaths('cream', drawCircle(52, 56, 4), drawCircle(60, 58, 4), drawCircle(68, 56, 4)),
  fillPaths('skin', drawCircle(60, 45, 10), drawCircle(30, 53, 3.5), drawCircle(90, 67, 3.5)),
  fillPaths('primary', 'M44 41Q52 36 60 26Q68 36 76 41Q60 37 44 41Z'),
  fillPaths('ink', drawCircle(56, 45, 1.2), drawCircle(64, 45, 1.2), 'M56 49h8a4 3.5 0 0 1-8 0Z'),
];

const TICKET_OUTLINE = 'M-40-20H40V-6a6 6 0 0 0 0 12V20H-40V6a6 6 0 0 0 0-12Z';

const TICKETS = [
  ...transformLayers('translate(58 46) rotate(-26)', [
    fillPaths('primary', TICKET_OUTLINE),
    strokePaths('cream', 1.6, 'M20-16v4M20-7v4M20 2v4M-28-10H6M-28-3H-6'),
  ]),
  ...transformLayers('translate(62 74) rotate(8)', [
    fillPaths('cream', TICKET_OUTLINE),
    strokePaths('stone', 1.6, 'M20-16v4M20-7v4M20 3v4M20 12v4', drawRect(-29, -14, 42, 28)),
    fillPaths('red', 'M-8-11l3.2 7 7.6.8-5.7 5.2 1.6 7.5L-8 5.7l-6.7 3.8 1.6-7.5-5.7-5.2 7.6-.8Z'),
  ]),
  fillPaths('gold', drawStar(24, 24, 6), drawStar(104, 46, 4)),
];

export const THEATRE_MOTIFS = [MASKS, DANCER_ON_STAGE, MARIONETTE, TICKETS];
