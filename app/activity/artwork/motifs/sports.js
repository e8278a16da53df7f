import { drawCircle, fillPaths, strokePaths } from '../shapes.js';

const CYCLIST = [
  strokePaths('cream', 3.5, drawCircle(30, 87, 18), drawCircle(91, 87, 18)),
  strokePaths('stone', 5, 'M47 54 56 70 50 82'),
  strokePaths('gold', 3, 'M30 87 48 64 58 87ZM48 64H83L58 87M91 87 81 57h8q5 4 0 8'),
  strokePaths('skin', 5.5, 'M65 66 61 88'),
  strokePaths('ink', 9, 'M46 52 63 64'),
  strokePaths('primary', 13, 'M47 49Q56 36 71 36'),
  strokePaths('skin', 4.5, 'M71 39 75 52 86 56'),
  strokePaths('cream', 4, 'M60 91h7'),
  fillPaths('skin', drawCircle(84, 29, 7)),
  fillPaths('secondary', 'M72 25C78 14 94 18 93 28Z'),
  strokePaths('cream', 1.6, 'M14 42H32M8 51H28M22 33H38'),
];

const LATEEN_BOAT = [
  fillPaths('gold', drawCircle(96, 28, 9)),
  strokePaths('wood', 3, 'M58 90 62 36'),
  fillPaths('cream', 'M26 12 102 76Q64 72 30 82Q40 48 26 12Z'),
  fillPaths('primary', 'M34 54 66 46 78 56 34 66Z'),
  strokePaths('orange', 2.5, 'M23 9 106 79'),
  fillPaths('secondary', 'M16 84Q60 94 104 82Q100 104 84 106H34Q20 102 16 84Z'),
  strokePaths('cream', 2, 'M21 92Q60 100 99 91'),
  fillPaths('blue', `M-66 101q7-5 14 0${'t14 0'.repeat(17)}V122H-66Z`),
  strokePaths('lightBlue', 1.4, 'M14 111H28M50 114H70M90 110H102'),
];

export const SPORTS_MOTIFS = [CYCLIST, LATEEN_BOAT];
