import {
  drawArch,
  drawCircle,
  drawEllipse,
  drawRect,
  drawStar,
  fillPaths,
  strokePaths,
  transformLayers,
} from '../shapes.js';

/** Returns castellers 25 units high, side by side, whose feet are at y. */
function drawCastellers(xPositions, y) {
  const drawEach = (drawPart) => xPositions.map(drawPart).join(' ');
  return [
    strokePaths(
      'cream',
      4,
      drawEach((x) => `M${x - 4} ${y - 1}l1.5-9h5l1.5 9`),
    ),
    strokePaths('primary', 3, `M${xPositions[0]} ${y - 20}H${xPositions.at(-1)}`),
    fillPaths(
      'primary',
      drawEach((x) => `M${x - 5} ${y - 12}l-1.5-7q0-3 3-3h7q3 0 3 3l-1.5 7Z`),
    ),
    fillPaths(
      'ink',
      drawEach((x) => `${drawRect(x - 5, y - 14, 10, 3.5)} ${drawCircle(x, y - 26, 3.7)}`),
    ),
    fillPaths(
      'skin',
      drawEach((x) => drawCircle(x, y - 24.6, 3.2)),
    ),
  ];
}

const CROWD_POSITIONS = [16, 27, 38, 49, 60, 71, 82, 93, 104];

const HUMAN_TOWER = [
  ...drawCastellers([36, 52, 68, 84], 108),
  ...drawCastellers([44, 60, 76], 86),
  ...drawCastellers([52, 68], 64),
  strokePaths('primary', 3, 'M65 22 70 13M55 22 50 28'),
  fillPaths('skin', drawCircle(71, 11, 2.2)),
  ...drawCastellers([60], 42),
  fillPaths('primary', ...CROWD_POSITIONS.map((x) => drawArch(x - 6.5, 108, 13, 14))),
  fillPaths('skin', ...CROWD_POSITIONS.map((x) => drawCircle(x, 106, 3.4))),
  fillPaths('ink', ...CROWD_POSITIONS.map((x) => drawArch(x - 3.7, 101, 7.4, 4))),
  fillPaths('cream', drawStar(26, 40, 5), drawStar(96, 32, 4), drawStar(100, 64, 3)),
];

function drawGiant(robeColorName, faceLayers) {
  return [
    fillPaths('brown', drawArch(-11, -80, 22, 26)),
    fillPaths(robeColorName, 'M-22 0-10-38-14-52Q-14-58 0-59Q14-58 14-52L10-38 22 0Z'),
    fillPaths('cream', 'M-7 0-2-37H2L7 0ZM-7-59H7L0-49Z'),
    strokePaths(robeColorName, 6, 'M-13-54-19-42-12-36M13-54 19-42 12-36'),
    strokePaths('gold', 3, 'M-9-38H9M-21-1H21'),
    fillPaths(
      'skin',
      drawEllipse(0, -68, 8.5, 10),
      drawCircle(-10, -35, 3),
      drawCircle(10, -35, 3),
    ),
    fillPaths('gold', 'M-9-75-11-88-5-82 0-90 5-82 11-88 9-75Z'),
    fillPaths('ink', drawCircle(-3.2, -69, 1.1), drawCircle(3.2, -69, 1.1)),
    ...faceLayers,
  ];
}

const GIANTS = [
  ...transformLayers(
    'translate(36 107) scale(1.04)',
    drawGiant('primary', [fillPaths('brown', 'M-8.5-67Q0-62 8.5-67Q8-54 0-53Q-8-54-8.5-67Z')]),
  ),
  ...transformLayers(
    'translate(85 107) scale(0.96)',
    drawGiant('secondary', [
      fillPaths(
        'red',
        drawEllipse(0, -62.5, 2.4, 1.2),
        drawCircle(-5.5, -65.5, 1.6),
        drawCircle(5.5, -65.5, 1.6),
      ),
    ]),
  ),
];
const FIREWORK_RAYS = 'M0-6v-9M0 6v9M6 0h9M-6 0h-9M5 5l5 5M-5 5l-5 5M5-5l5-5M-5-5l-5-5';

const FESTIVAL_MARQUEE = [
  ...transformLayers('translate(27 28)', [strokePaths('secondary', 2.4, FIREWORK_RAYS)]),
  ...transformLayers('translate(94 32) scale(0.85)', [strokePaths('gold', 2.6, FIREWORK_RAYS)]),
  strokePaths('cream', 1.6, 'M60 44V24'),
  fillPaths('gold', 'M61 23 74 28 61 33Z'),
  fillPaths('sand', 'M22 72H98L102 107H18Z'),
  fillPaths('darkPrimary', 'M31 72H41L38 107H28ZM79 72H89L92 107H82Z'),
  fillPaths('ink', 'M60 78Q64 98 76 107H44Q56 98 60 78Z'),
  fillPaths(
    'cream',
    'M60 42Q78 62 105 70a9 8 0 0 1-18 0a9 8 0 0 1-18 0a9 8 0 0 1-18 0a9 8 0 0 1-18 0a9 8 0 0 1-18 0Q42 62 60 42Z',
  ),
  fillPaths(
    'primary',
    'M60 42Q78 62 105 70a9 8 0 0 1-18 0Q70 58 60 42ZM60 42 69 70a9 8 0 0 1-18 0ZM60 42Q50 58 33 70a9 8 0 0 1-18 0Q42 62 60 42Z',
  ),
];

export const FESTIVAL_MOTIFS = [HUMAN_TOWER, GIANTS, FESTIVAL_MARQUEE];
