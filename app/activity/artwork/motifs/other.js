import { drawArch, drawCircle, drawRect, drawStar, fillPaths, strokePaths } from '../shapes.js';

const SIGNPOST = [
  strokePaths('sand', 5, 'M60 18V107'),
  fillPaths('primary', 'M36 24H88L99 34 88 44H36Z'),
  fillPaths('cream', 'M84 48V68H32L21 58 32 48Z'),
  fillPaths('secondary', 'M42 72H82L91 80 82 88H42Z'),
  strokePaths('ink', 2.4, 'M45 34H80M38 58H74M50 80H74'),
  fillPaths('darkGreen', 'M38 108q0-10 10-9q6-8 13 0q12-4 14 9Z'),
  fillPaths('gold', drawStar(20, 30, 5), drawStar(102, 62, 4)),
];

const MARKET_STALL = [
  strokePaths('sand', 3, 'M22 44V106M98 44V106M60 24V10'),
  fillPaths(
    'gold',
    'M61 8 76 13 61 18Z',
    drawCircle(34, 76, 6),
    drawCircle(45, 76, 6),
    drawCircle(39.5, 68, 6),
  ),
  fillPaths('secondary', drawArch(58, 62, 11, 20), drawArch(74, 68, 16, 14)),
  fillPaths(
    'cream',
    'M26 24H94L110 46a10 9 0 0 1-20 0a10 9 0 0 1-20 0a10 9 0 0 1-20 0a10 9 0 0 1-20 0a10 9 0 0 1-20 0Z',
  ),
  fillPaths(
    'primary',
    'M26 24H40L30 46a10 9 0 0 1-20 0ZM53 24H67L70 46a10 9 0 0 1-20 0ZM80 24H94L110 46a10 9 0 0 1-20 0Z',
  ),
  fillPaths('wood', drawRect(22, 82, 76, 25)),
  strokePaths('orange', 4, 'M17 82H103'),
  strokePaths('brown', 1, 'M24 91H96M24 99H96'),
];

export const OTHER_MOTIFS = [SIGNPOST, MARKET_STALL];
