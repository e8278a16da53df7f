import { drawRect, fillPaths, MIRROR_TRANSFORM, strokePaths, transformLayers } from '../shapes.js';

function drawHand(skinColorName, sleeveColorName) {
  return [
    fillPaths(
      skinColorName,
      'M34 100V94L17 76Q14 72 14 68V50C14 43 23 43 23 50V64L33 76Q36 77 35 74L30 67C27 61 33 57 38 62L52 76Q56 80 56 88V100Z',
    ),
    fillPaths(sleeveColorName, drawRect(31, 98, 27, 24)),
    fillPaths('cream', drawRect(31, 96, 27, 5)),
  ];
}

const HEART_IN_HANDS = [
  fillPaths(
    'red',
    'M60 70C44 58 34 50 34 38C34 22 54 19 60 33C66 19 86 22 86 38C86 50 76 58 60 70Z',
  ),
  strokePaths('cream', 2.4, 'M41 38q0-7 7-8'),
  strokePaths('gold', 2.4, 'M60 10v8M42 11l3 6M78 11l-3 6M25 23l5 4M95 23l-5 4'),
  ...drawHand('skin', 'primary'),
  ...transformLayers(MIRROR_TRANSFORM, drawHand('wood', 'secondary')),
];

export const CHARITY_MOTIFS = [HEART_IN_HANDS];
