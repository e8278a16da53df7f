import { drawArch, drawCircle, drawCloud, drawRect, fillPaths } from '../shapes.js';

const MONTSERRAT = [
  fillPaths('gold', drawCircle(92, 28, 11)),
  fillPaths(
    'wood',
    'M22 104 27 44Q31 34 36 42L40 52 66 44 70 31Q75 25 79 34L82 46Q88 36 93 46L104 104Z',
  ),
  fillPaths(
    'sand',
    'M6 104 11 70Q15 60 21 66L24 54Q29 46 35 52L38 36Q43 28 48 35L51 25Q57 17 63 26L67 43Q73 37 77 45L80 58Q86 50 91 58L94 68Q100 60 105 69L114 104Z',
  ),
  fillPaths(
    'stone',
    'M21 66 25 100H17ZM35 52 39 100H30ZM48 35 53 80H43ZM58 21Q61 22 63 26L67 43 70 80H60Q63 44 58 21ZM80 58 85 100H75ZM94 68 99 100H90Z',
  ),
  fillPaths('cream', drawCloud(8, 32)),
  fillPaths('cream', drawRect(42, 76, 32, 20), drawRect(64, 64, 10, 14)),
  fillPaths('darkRed', 'M40 77 44 71H64V77ZM62 65 69 58 76 65Z'),
  fillPaths(
    'ink',
    drawArch(46, 81, 4, 7),
    drawArch(53, 81, 4, 7),
    drawArch(60, 81, 4, 7),
    drawArch(67, 68, 4, 6),
  ),
  fillPaths(
    'darkGreen',
    'M4 108C2 92 18 86 26 94C32 84 46 88 50 95Q62 88 72 95C80 84 94 88 97 95C108 88 118 96 116 108Z',
  ),
];

const drawPine = (x, y) => `M${x} ${y - 32}l8 13h-4l8 13H${x + 1.5}v6h-3v-6H${x - 12}l8-13h-4Z`;

const PEDRAFORCA = [
  fillPaths('gold', drawCircle(61, 32, 12)),
  fillPaths('sand', 'M4 104 30 42 42 24 52 46Q60 58 69 46L80 30 92 48 116 104Z'),
  fillPaths(
    'stone',
    'M42 24 52 46Q56 52 60 52L54 104H36L45 62 39 48ZM80 30 92 48 116 104H88L80 68 84 52Z',
  ),
  fillPaths('cream', 'M30 42 42 24 51 44 44 40 39 48 36 40ZM70 45 80 30 91 47 84 44 79 50 76 43Z'),
  fillPaths('darkGreen', 'M2 108Q8 86 34 90T76 92T118 108Z'),
  fillPaths('green', drawPine(18, 106), drawPine(102, 108), drawPine(36, 112)),
  fillPaths('red', 'M56 108 70 88 84 108Z'),
  fillPaths('ink', 'M65 108 70 97 75 108Z'),
];

export const NATURE_MOTIFS = [MONTSERRAT, PEDRAFORCA];
