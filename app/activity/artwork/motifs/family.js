import {
  drawArch,
  drawCircle,
  drawCloud,
  drawRect,
  drawStar,
  fillPaths,
  strokePaths,
} from '../shapes.js';

const DRAGON = [
  fillPaths(
    'gold',
    'M62 28 52 26 58 36 49 39 57 46 49 52 60 56ZM66 22 64 10 74 19ZM75 19 78 9 83 21Z',
  ),
  fillPaths('darkGreen', drawRect(40, 90, 10, 17), drawRect(72, 90, 10, 17)),
  fillPaths(
    'green',
    'M58 36C58 14 86 14 89 29H98C108 29 108 48 96 48H79C78 58 88 66 86 82C84 100 62 102 46 100C24 98 10 86 13 64C20 78 30 80 36 74C44 64 60 66 58 36Z',
  ),
  fillPaths('cream', 'M79 52C80 60 88 68 86 82Q84 95 68 99C78 86 72 66 79 52Z'),
  fillPaths('green', 'M48 92H61V104q6 0 6 5H48Z'),
  fillPaths(
    'red',
    'M60 76C58 56 44 44 24 44Q31 51 28 59Q38 59 38 69Q48 67 60 76Z',
    'M13 54 21 68 6 68Z',
  ),
  fillPaths('cream', drawCircle(76, 30, 5.5)),
  fillPaths('ink', drawCircle(77.5, 30, 2.6), drawCircle(99, 35, 1.3)),
  strokePaths('ink', 1.4, 'M82 40q6 4 14 2'),
  fillPaths('pink', drawCircle(72, 40, 3.4)),
  fillPaths('gold', drawStar(103, 62, 6), drawStar(30, 26, 4)),
];

const SNAIL = [
  strokePaths('sand', 3, 'M88 54 82 34M97 54 103 35'),
  fillPaths('sand', 'M8 106Q24 92 44 92H72Q80 88 80 64C80 46 105 46 105 64C105 92 98 106 78 106Z'),
  fillPaths('primary', drawCircle(49, 66, 31)),
  strokePaths(
    'cream',
    3.5,
    'M50 68a4 4 0 0 1-3-8a10 10 0 0 1 11 12a14 14 0 0 1-22 4a20 20 0 0 1 8-31a24 24 0 0 1 28 27',
  ),
  fillPaths('cream', drawCircle(82, 32, 5.5), drawCircle(103, 33, 5.5)),
  fillPaths('ink', drawCircle(83, 32, 2.4), drawCircle(104, 33, 2.4)),
  strokePaths('ink', 1.6, 'M89 65q5 6 11 0'),
  fillPaths('red', drawCircle(86, 71, 2.8)),
  fillPaths('gold', drawStar(22, 26, 6), drawStar(58, 20, 3.5)),
];

const HOT_AIR_BALLOON = [
  fillPaths('cream', drawCloud(8, 78), drawCloud(88, 62)),
  strokePaths('cream', 1.2, 'M51 76 54 88M69 76 66 88'),
  fillPaths('primary', 'M50 76C42 64 28 56 28 40C28 0 92 0 92 40C92 56 78 64 70 76Z'),
  fillPaths('cream', 'M54 76C36 46 36 10 60 10S84 46 66 76Z'),
  fillPaths('secondary', 'M58 76C50 46 50 10 60 10S70 46 62 76Z'),
  strokePaths('gold', 4, 'M50 76H70'),
  fillPaths('wood', 'M51 87H69L67 99H53Z'),
  strokePaths('orange', 3, 'M51 88H69'),
  fillPaths('gold', drawStar(102, 24, 5), drawStar(16, 34, 3.5)),
];

const KITE_FLYERS = [
  strokePaths('cream', 1, 'M63 72Q80 64 87 32'),
  fillPaths('gold', 'M98 8 106 32 76 50 74 16Z'),
  fillPaths('red', 'M98 8 90 24 74 16ZM90 24 106 32 76 50Z'),
  strokePaths('gold', 1.4, 'M76 50C76 64 100 54 100 72'),
  fillPaths('red', 'M84 54l6 9 1-9-8 8ZM95 67l10 3-3-6-4 9Z'),
  strokePaths('cream', 5, 'M26 82 23 106M34 82 37 106'),
  strokePaths('skin', 3.5, 'M52 96 51 107M58 96 60 107M58 83 64 72M51 84 44 78 38 60M22 60 17 78'),
  fillPaths('primary', 'M20 84V62q0-9 10-9t10 9V84Z'),
  fillPaths('secondary', 'M46 98 50 83q5-6 10 0l4 15Z'),
  fillPaths('skin', drawCircle(30, 43, 8), drawCircle(54, 72, 6.5)),
  fillPaths(
    'brown',
    'M22 46C16 32 36 28 39 40Q30 41 27 38Z',
    'M47 74C44 62 60 61 60 68Q52 68 47 74Z',
    drawCircle(46, 67, 3),
  ),
  fillPaths('ink', drawCircle(34, 43, 1), drawCircle(57, 72, 0.9)),
  fillPaths('cream', drawCloud(36, 24)),
];

const ROCKING_HORSE = [
  strokePaths('gold', 6, 'M32 60Q18 56 18 76M76 22Q62 28 60 52'),
  strokePaths('sand', 7, 'M40 72 32 98M74 72 84 98'),
  fillPaths(
    'cream',
    'M42 52H60Q64 30 76 24L79 14 84 24Q94 30 102 44C104 52 96 55 92 51L84 47Q82 54 84 64Q84 78 70 78H42C26 78 26 52 42 52Z',
  ),
  fillPaths('secondary', 'M44 51H64V60a10 10 0 0 1-20 0Z'),
  strokePaths('red', 1.6, 'M97 38 90 49Q76 58 64 53'),
  fillPaths('ink', drawCircle(86, 34, 1.8)),
  strokePaths('primary', 6, 'M14 90Q60 120 106 90'),
  fillPaths('gold', drawStar(32, 28, 6), drawStar(102, 70, 3.5)),
];
const TOY_TRAIN = [
  fillPaths('cream', drawCircle(84, 31, 4.5), drawCircle(74, 22, 6), drawCloud(36, 22)),
  fillPaths(
    'gold',
    'M80 62 76 42H94L90 62Z',
    drawArch(60, 52, 11, 10),
    'M98 86 112 102H98Z',
    drawCircle(100, 73, 6),
  ),
  fillPaths('secondary', 'M50 60H92q8 0 8 8V88H50Z'),
  fillPaths('primary', drawRect(20, 40, 34, 48)),
  fillPaths('ink', drawArch(29, 48, 16, 20)),
  strokePaths('cream', 5, 'M16 39H58M14 88H100'),
  fillPaths('gold', drawCircle(37, 93, 14), drawCircle(67, 98, 9), drawCircle(88, 98, 9)),
  strokePaths('wood', 3.5, 'M37 93 67 98H88'),
];

export const FAMILY_MOTIFS = [
  DRAGON,
  SNAIL,
  HOT_AIR_BALLOON,
  KITE_FLYERS,
  ROCKING_HORSE,
  TOY_TRAIN,
];
