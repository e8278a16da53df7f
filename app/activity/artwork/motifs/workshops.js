import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawStar,
  fillPaths,
  strokePaths,
  transformLayers,
} from '../shapes.js';

const CANTIR_ON_WHEEL = [
  strokePaths('wood', 4.5, drawCircle(60, 28, 11)),
  fillPaths('wood', 'M34 54 24 38 35 31 46 46ZM76 46 93 33 96 36 87 56Z'),
  fillPaths('orange', 'M48 90C22 76 26 38 60 38S98 76 72 90Z'),
  fillPaths(
    'darkGreen',
    'M32 60C34 46 46 38 60 38S86 46 88 60q-4 8-8 0q-4-4-6 4q-4 8-8-1q-5-6-9 0q-4 10-9 0q-2-7-7-2q-5 6-9-1Z',
  ),
  strokePaths('cream', 2, 'M42 50q4-5 10-6M41 76q5 5 9 1t10 0t10 0t9-1'),
  fillPaths('stone', 'M54 94H66V103H78V108H42V103H54Z'),
  strokePaths('cream', 6, 'M28 92H92'),
  strokePaths('gold', 1.8, 'M18 84q-8 8 2 15M102 84q8 8-2 15'),
];

const CRAFT_TOOLS = [
  ...transformLayers('translate(50 72) rotate(-20)', [
    fillPaths('gold', drawRect(-4, -42, 8, 46)),
    fillPaths('cream', 'M-4-42 0-54 4-42Z'),
    fillPaths('ink', 'M-1.6-49 0-54 1.6-49Z'),
  ]),
  strokePaths('wood', 4.5, 'M57 72V38'),
  fillPaths('secondary', 'M53 32C46 22 56 18 57 8C66 18 66 26 61 32Z'),
  fillPaths('cream', drawRect(53, 31, 8, 9)),
  strokePaths('cream', 3.5, 'M68 72 76 46M66 68 84 51'),
  strokePaths('red', 3.5, drawCircle(77, 37, 7), drawCircle(91, 46, 7)),
  fillPaths('primary', 'M36 66H82L79 102q0 5-5 5H44q-5 0-5-5Z'),
  strokePaths('cream', 2, 'M43 88l5-7 5.5 7 5.5-7 5.5 7 5.5-7 5 7'),
  fillPaths('gold', drawCircle(98, 97, 11), drawStar(18, 56, 5)),
  strokePaths('wood', 1.2, 'M90 91q10 2 15 13M95 87q9 3 13 12M88 98q7 2 11 9'),
];
const PAINT_PALETTE = [
  fillPaths(
    'cream',
    'M58 20C86 20 102 40 98 56C95 68 78 60 74 70C71 78 82 84 74 92C62 102 16 94 16 58C16 36 34 20 58 20Z',
  ),
  fillPaths('primary', drawCircle(56, 35, 8)),
  fillPaths('gold', drawCircle(36, 46, 8)),
  fillPaths('secondary', drawCircle(33, 68, 8)),
  fillPaths('blue', drawCircle(78, 42, 8)),
  fillPaths('ground', drawEllipse(56, 80, 7, 6)),
  ...transformLayers('translate(90 80) rotate(28)', [
    strokePaths('wood', 5, 'M0-8V28'),
    fillPaths('primary', 'M-4-16C-11-26-1-30 0-40C9-30 9-22 4-16Z'),
    fillPaths('sand', drawRect(-4, -17, 8, 10)),
  ]),
  fillPaths('gold', drawStar(18, 22, 5)),
];

export const WORKSHOPS_MOTIFS = [CANTIR_ON_WHEEL, CRAFT_TOOLS, PAINT_PALETTE];
