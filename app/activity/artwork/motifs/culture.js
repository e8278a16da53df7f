import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawStar,
  fillPaths,
  strokePaths,
  transformLayers,
} from '../shapes.js';

const EASEL = [
  strokePaths('wood', 4, 'M60 14V100M50 30 34 108M70 30 86 108'),
  fillPaths('cream', drawRect(27, 22, 66, 58)),
  fillPaths('primary', drawCircle(45, 41, 11)),
  fillPaths('blue', 'M27 80V68Q44 54 60 68T93 62V80Z'),
  fillPaths('gold', 'M70 44a11 11 0 1 0 14 14a12 12 0 0 1-14-14Z'),
  strokePaths('ink', 1.5, 'M79 27v14M72 34h14M74 29l10 10M84 29 74 39M33 58C44 48 60 60 61 36'),
  fillPaths('ink', drawCircle(61, 33, 3)),
  strokePaths('orange', 5, 'M25 82H95M52 21H68'),
];

const BOOK_AND_ROSE = [
  fillPaths('primary', 'M12 76H108V104H68q-8 6-16 0H12Z'),
  fillPaths('sand', 'M16 72H104V100Q78 94 60 102Q42 94 16 100Z'),
  fillPaths('cream', 'M20 64Q44 58 60 72Q76 58 100 64V94Q76 89 60 101Q44 89 20 94Z'),
  strokePaths(
    'sand',
    1.6,
    'M60 73V99M27 72q14-2 26 5M27 79q14-2 26 5M27 86q10-1 18 2M93 72q-14-2-26 5M93 79q-14-2-26 5M93 86q-14-2-26 5',
  ),
  strokePaths('darkGreen', 3, 'M60 72Q57 56 60 40'),
  fillPaths('green', 'M59 60Q43 60 39 47Q54 46 59 60ZM60 55Q66 42 81 45Q75 57 60 55Z'),
  fillPaths('darkRed', 'M49 17q5-1 7 1q4-7 9-1q4-2 7 0V34H49Z'),
  fillPaths('red', 'M44 20Q55 20 60 28Q66 20 76 20C78 36 70 44 60 44S42 36 44 20Z'),
  strokePaths('darkRed', 1.4, 'M60 28Q65 35 63 43'),
  fillPaths('gold', drawStar(27, 36, 6), drawStar(94, 30, 4)),
];

const GALLERY = [
  strokePaths('cream', 1, 'M34 24 48 13 62 24'),
  fillPaths('gold', drawRect(15, 23, 66, 52)),
  fillPaths('cream', drawRect(20, 28, 56, 42), drawRect(88, 30, 20, 26)),
  fillPaths('red', drawCircle(61, 40, 6)),
  fillPaths('secondary', 'M20 70V58L36 39 56 63 66 54 76 63V70Z', drawCircle(98, 43, 6)),
  fillPaths('blue', 'M20 70V64Q34 59 48 64T76 63V70Z'),
  strokePaths('sand', 4, 'M76 96v12M85 96v12'),
  fillPaths('skin', drawRect(78, 62, 5, 9)),
  fillPaths('primary', 'M67 98 70 77Q71 69 80 69T91 77L94 98Z'),
  strokePaths('darkPrimary', 3, 'M72 78q-1 10 8 11q10-1 9-11'),
  fillPaths('ink', drawCircle(80.5, 57, 8.5), drawCircle(82, 46, 4.5)),
];

const PETALS =
  'M0-13C-16-30-8-37 0-37S16-30 0-13ZM13 0C30-16 37-8 37 0S30 16 13 0ZM0 13C16 30 8 37 0 37S-16 30 0 13ZM-13 0C-30 16-37 8-37 0S-30-16-13 0Z';
const PETAL_BEADS = [
  drawCircle(0, -29, 3),
  drawCircle(29, 0, 3),
  drawCircle(0, 29, 3),
  drawCircle(-29, 0, 3),
];

const ROSE_WINDOW = [
  ...transformLayers('translate(60 56)', [
    fillPaths('sand', drawCircle(0, 0, 45)),
    fillPaths('ink', drawCircle(0, 0, 40)),
    fillPaths('primary', PETALS),
    fillPaths('cream', ...PETAL_BEADS),
    ...transformLayers('rotate(45)', [
      fillPaths('secondary', PETALS),
      fillPaths('blue', ...PETAL_BEADS),
    ]),
    fillPaths('gold', drawCircle(0, 0, 10)),
    fillPaths('ink', drawStar(0, 0, 7)),
  ]),
  fillPaths('primary', drawEllipse(42, 111, 9, 2), drawEllipse(80, 111, 7, 2)),
  fillPaths('gold', drawEllipse(62, 111, 8, 2), drawStar(14, 16, 4), drawStar(107, 94, 3.5)),
];

const AMPHORA = [
  fillPaths('sand', drawRect(42, 92, 36, 16)),
  fillPaths('cream', drawRect(36, 87, 48, 6)),
  strokePaths('darkPrimary', 4, 'M52 25C34 18 32 34 41 44M68 25C86 18 88 34 79 44'),
  fillPaths(
    'primary',
    'M48 15H72V19Q66 21 67 32C88 40 86 62 65 80L70 87H50L55 80C34 62 32 40 53 32Q54 21 48 19Z',
  ),
  fillPaths('ink', 'M39.5 46H80.5Q82 53 79 60H41Q38 53 39.5 46Z'),
  strokePaths('cream', 1.5, 'M43 56h4v-6h6v6h5v-6h6v6h5v-6h6v6h2M48 40H72M49 67H71'),
  strokePaths('red', 2.5, 'M17 86Q60 118 103 86'),
  strokePaths('gold', 3, 'M16 84v26M104 84v26M11 111h10M99 111h10'),
  fillPaths(
    'gold',
    drawCircle(16, 82, 4),
    drawCircle(104, 82, 4),
    drawStar(97, 30, 5),
    drawStar(22, 46, 3.5),
  ),
];

const FILM_PROJECTOR = [
  fillPaths('gold', 'M88 58 114 42V88L88 72Z'),
  strokePaths('sand', 3.5, 'M50 80 34 108M50 80V106M50 80 66 108'),
  fillPaths('cream', drawCircle(32, 36, 16), drawCircle(65, 38, 14)),
  fillPaths(
    'ink',
    drawCircle(32, 27, 4),
    drawCircle(41, 36, 4),
    drawCircle(32, 45, 4),
    drawCircle(23, 36, 4),
    drawCircle(60, 33, 3.4),
    drawCircle(70, 33, 3.4),
    drawCircle(60, 43, 3.4),
    drawCircle(70, 43, 3.4),
  ),
  fillPaths('darkPrimary', 'M74 60 89 55V75L74 70Z'),
  fillPaths('primary', 'M27 51H71q5 0 5 5V76q0 5-5 5H27q-5 0-5-5V56q0-5 5-5Z'),
  strokePaths('ink', 2, 'M52 60H68M52 66H68M52 72H62'),
  fillPaths('cream', drawCircle(36, 66, 7), drawStar(103, 65, 7)),
  fillPaths('ink', drawCircle(36, 66, 2.5)),
];
const MOBILE_SCULPTURE = [
  fillPaths('sand', 'M40 107 60 40 80 107H70L60 86 50 107Z'),
  fillPaths('stone', 'M60 40 80 107H70L60 86Z'),
  strokePaths(
    'cream',
    1.5,
    'M24 52Q54 34 88 38V48M76 56Q88 42 104 52V62M76 56v4M60 40Q58 24 42 20M60 40Q64 22 78 18',
  ),
  fillPaths('primary', 'M26 48C42 58 36 84 20 80C6 76 8 56 26 48Z'),
  fillPaths('secondary', 'M104 60Q116 76 102 82Q92 72 104 60Z', 'M44 20Q32 32 24 18Q34 8 44 20Z'),
  fillPaths('gold', drawCircle(84, 18, 8)),
  fillPaths('cream', drawCircle(78, 63, 5)),
];

const BOOKS_AND_LAMP = [
  strokePaths('cream', 3, 'M98 104 104 56 76 26M88 105H108'),
  fillPaths('gold', drawCircle(59, 40, 7), drawStar(40, 52, 5), drawStar(26, 34, 3.5)),
  fillPaths('primary', 'M42 28C52 12 72 12 78 22S84 42 76 50Z', drawCircle(104, 56, 4)),
  fillPaths('primary', drawRect(14, 93, 66, 14)),
  fillPaths('gold', drawRect(22, 80, 60, 13)),
  fillPaths('secondary', drawRect(17, 67, 56, 13)),
  fillPaths('cream', drawRect(20, 96, 60, 8), drawRect(17, 70, 50, 7)),
  strokePaths('wood', 1.8, 'M30 82v9M74 82v9M42 86.5H62'),
];

export const CULTURE_MOTIFS = [
  EASEL,
  BOOK_AND_ROSE,
  GALLERY,
  ROSE_WINDOW,
  AMPHORA,
  FILM_PROJECTOR,
  MOBILE_SCULPTURE,
  BOOKS_AND_LAMP,
];
