import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawStar,
  fillPaths,
  strokePaths,
  transformLayers,
} from '../shapes.js';

const GUITAR = [
  ...transformLayers('translate(50 78) rotate(30)', [
    fillPaths('darkPrimary', 'M3-32C22-32 22-18 19-10C18-4 29 0 29 12C29 34-23 34-23 12Z'),
    fillPaths(
      'primary',
      'M0-32C18-32 18-18 15-10C14-4 25 0 25 12C25 34-25 34-25 12C-25 0-14-4-15-10C-18-18-18-32 0-32Z',
    ),
    fillPaths('cream', drawCircle(0, -8, 9.5)),
    fillPaths('ink', drawCircle(0, -8, 7), drawRect(-4, -62, 8, 48), drawRect(-10, 12, 20, 5)),
    strokePaths('cream', 2.4, 'M-8-72H8M-8-66H8'),
    fillPaths('wood', 'M-6-76H6L5-61H-5Z'),
    strokePaths('cream', 0.6, 'M-2.2-62V14M0-62V14M2.2-62V14'),
  ]),
  strokePaths('gold', 2.5, 'M90 62q6 10 0 20M99 56q10 16 0 32'),
  fillPaths('gold', drawStar(28, 30, 7), drawStar(48, 18, 3.5)),
];

const GRALLA_AND_DRUM = [
  ...transformLayers('translate(90 60) rotate(10)', [
    fillPaths('orange', 'M-2.5-42H2.5L6 28Q7 38 14 44H-14Q-7 38-6 28Z'),
    strokePaths('cream', 3, 'M0-50v7M-3-40H3M-6 26H6M-13 44H13'),
    fillPaths('ink', ...[-26, -17, -8, 1, 10].map((y) => drawCircle(0, y, 1.6))),
  ]),
  fillPaths('primary', 'M14 62H70V98C70 110 14 110 14 98Z'),
  strokePaths('cream', 1.6, 'M15 68 23 101 32 73 42 104 52 73 61 101 69 68'),
  strokePaths('gold', 4, 'M14 98C18 108 66 108 70 98', drawEllipse(42, 62, 28, 9)),
  fillPaths('cream', drawEllipse(42, 62, 26, 7.5)),
  strokePaths('sand', 3, 'M18 28 44 50M64 24 36 50'),
  fillPaths('cream', drawCircle(45, 51, 3.4), drawCircle(35, 51, 3.4), drawStar(42, 20, 5)),
];

const GRAND_PIANO = [
  strokePaths('sand', 2, 'M92 60 84 30'),
  fillPaths('darkPrimary', 'M20 60 64 20Q80 8 94 22Q96 30 84 34T66 46T46 60Z'),
  strokePaths('darkPrimary', 5, 'M24 86V106M96 82V106M66 86V102'),
  fillPaths('primary', 'M20 58H92q12 0 12 12V88H16V62q0-4 4-4Z'),
  fillPaths('cream', drawRect(21, 69, 78, 15)),
  strokePaths('sand', 0.8, ...[29, 37, 45, 53, 61, 69, 77, 85, 93].map((x) => `M${x} 70V83.5`)),
  fillPaths('ink', ...[29, 37, 53, 61, 69, 85, 93].map((x) => drawRect(x - 2.2, 69, 4.4, 9))),
  fillPaths('gold', drawStar(26, 30, 7), drawStar(102, 40, 4.5), drawStar(44, 16, 3)),
];

const GRAMOPHONE = [
  strokePaths('orange', 6, 'M40 80C22 76 24 58 40 54'),
  fillPaths('orange', 'M36 52Q58 42 62 14L96 62Q66 52 40 58Z'),
  ...transformLayers('translate(80 38) rotate(-35)', [
    fillPaths('gold', drawEllipse(0, 0, 15, 30)),
    fillPaths('wood', drawEllipse(-3, 0, 6, 13)),
  ]),
  fillPaths('ink', drawEllipse(62, 82, 27, 5)),
  fillPaths('cream', drawEllipse(62, 81, 8, 1.8)),
  fillPaths('primary', drawRect(32, 85, 58, 19)),
  strokePaths('darkPrimary', 4, 'M29 105H93'),
  strokePaths('cream', 2, 'M90 94h8v-6h6M44 92H78M44 97H78'),
  fillPaths('cream', drawStar(26, 26, 6), drawStar(106, 20, 4)),
];

export const MUSIC_MOTIFS = [GUITAR, GRALLA_AND_DRUM, GRAND_PIANO, GRAMOPHONE];
