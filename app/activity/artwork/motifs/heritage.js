import { drawArch, drawCircle, drawCloud, drawRect, fillPaths, strokePaths } from '../shapes.js';

const BELL_TOWER = [
  fillPaths('sand', 'M14 106V74L38 62 62 74V106Z', drawRect(62, 24, 26, 82)),
  fillPaths('stone', drawRect(88, 24, 7, 82), 'M24 106V84H52V106Z'),
  fillPaths('darkRed', 'M59 25 78 9 98 25Z', 'M21 85 38 75 55 85Z'),
  strokePaths('darkRed', 3.5, 'M12 75 38 61 61 73'),
  strokePaths('stone', 1.4, 'M63 44H88M63 63H88M63 82H88'),
  fillPaths(
    'ink',
    drawArch(66, 30, 5, 10),
    drawArch(72.5, 30, 5, 10),
    drawArch(79, 30, 5, 10),
    drawArch(68, 49, 6, 10),
    drawArch(76, 49, 6, 10),
    drawArch(68, 68, 6, 10),
    drawArch(76, 68, 6, 10),
    drawArch(72, 89, 6, 10),
    drawArch(35.5, 90, 5, 10),
    drawCircle(38, 70, 2),
  ),
  fillPaths('darkGreen', 'M102 107C94 96 101 76 105 64C109 76 115 96 108 107Z'),
  fillPaths('cream', drawCloud(18, 42)),
];

const MEDIEVAL_BRIDGE = [
  fillPaths('blue', drawRect(-62, 102, 244, 20)),
  fillPaths(
    'sand',
    'M6 72 60 62 114 72V104H106V94a12 12 0 0 0-24 0v10H75V90a15 15 0 0 0-30 0v14H38V94a12 12 0 0 0-24 0v10H6Z',
  ),
  fillPaths('sand', 'M46 66V20h5v5h5v-5h6v5h5v-5h3V66Z'),
  fillPaths('stone', 'M70 20h6V66H70Z'),
  fillPaths('ink', drawArch(52, 45, 12, 19), drawArch(56, 30, 4, 8)),
  strokePaths('cream', 3, 'M7 71 60 63 113 71'),
  strokePaths('cream', 1, 'M73 20V6'),
  fillPaths('gold', drawRect(73.5, 6, 15, 9)),
  strokePaths('darkRed', 1, 'M74 7.5H88M74 9.5H88M74 11.5H88M74 13.5H88'),
  strokePaths('lightBlue', 1.4, 'M20 107H32M52 109H68M88 107H100'),
  fillPaths('cream', drawCloud(12, 44), drawCloud(86, 50)),
];

export const HERITAGE_MOTIFS = [BELL_TOWER, MEDIEVAL_BRIDGE];
