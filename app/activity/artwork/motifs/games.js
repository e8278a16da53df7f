import {
  drawCircle,
  drawRect,
  drawStar,
  fillPaths,
  strokePaths,
  transformLayers,
} from '../shapes.js';

const SKITTLE = [
  fillPaths('sand', 'M-9 0V-34Q-9-42-3-48V-54H3V-48Q9-42 9-34V0Z'),
  fillPaths('stone', 'M4 0V-34Q4-42 1-48H3Q9-42 9-34V0Z'),
  fillPaths('primary', drawRect(-9, -32, 18, 6), drawCircle(0, -55, 4.5)),
];

const CATALAN_SKITTLES = [
  ...transformLayers('translate(44 106)', SKITTLE),
  ...transformLayers('translate(66 108) scale(1.1)', SKITTLE),
  ...transformLayers('translate(88 104) rotate(20)', SKITTLE),
  ...transformLayers('translate(32 32) rotate(40)', [
    fillPaths('wood', 'M-4-15H4Q10 0 4 15H-4Q-10 0-4-15Z'),
    strokePaths('cream', 1.6, 'M-5.5-6H5.5M-5.5 6H5.5'),
  ]),
  strokePaths('gold', 1.8, 'M8 34 13 36M12 22l7 4M22 12l4 6'),
  fillPaths('gold', drawStar(86, 26, 7), drawStar(20, 76, 4)),
];

const DIE_AND_KNIGHT = [
  fillPaths(
    'primary',
    'M62 94C62 76 76 68 76 54L62 60Q52 58 54 50L70 28 70 16 80 24C104 28 106 64 100 94Z',
  ),
  strokePaths('darkPrimary', 7, 'M61 96H101M57 104H105'),
  strokePaths('cream', 2, 'M86 33Q98 46 95 74'),
  fillPaths('ink', drawCircle(72, 38, 2.2)),
  ...transformLayers('translate(33 84) rotate(-14)', [
    strokePaths('cream', 8, drawRect(-15, -15, 30, 30)),
    fillPaths('cream', drawRect(-15, -15, 30, 30)),
    fillPaths(
      'ink',
      drawCircle(-9, -9, 3.3),
      drawCircle(9, -9, 3.3),
      drawCircle(-9, 9, 3.3),
      drawCircle(9, 9, 3.3),
    ),
    fillPaths('red', drawCircle(0, 0, 3.3)),
  ]),
  fillPaths('gold', drawStar(30, 36, 7), drawStar(48, 20, 3.5)),
];

export const GAMES_MOTIFS = [CATALAN_SKITTLES, DIE_AND_KNIGHT];
