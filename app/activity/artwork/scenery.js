// Scenery fills the sides of the wide artwork. Each is drawn left of the motif, then mirrored.
import {
  drawArch,
  drawCircle,
  drawCloud,
  drawRect,
  drawStar,
  fillPaths,
  MIRROR_TRANSFORM,
  strokePaths,
  transformLayers,
} from './shapes.js';

function addMirrorImage(layers, offsetY = 0) {
  return [...layers, ...transformLayers(`${MIRROR_TRANSFORM} translate(0 ${offsetY})`, layers)];
}

export const TOWN = addMirrorImage(
  [
    fillPaths('haze', 'M-62 106V58l14-7 14 7v8h4V44l7-12 7 12v30h6l10 5v27Z'),
    fillPaths('sky', drawArch(-26, 47, 6, 10)),
    fillPaths('ground', 'M-62 106V76h-2l15-8 15 8h-2v10h3l12-7 14 8h-2v19Z'),
    fillPaths('gold', drawArch(-55, 80, 4, 7), drawArch(-46, 80, 4, 7), drawArch(-23, 89, 4, 7)),
    fillPaths('cream', drawStar(-12, 16, 3), drawStar(-44, 38, 2), drawCircle(-6, 44, 1)),
  ],
  6,
);

export const COUNTRYSIDE = addMirrorImage(
  [
    fillPaths('haze', 'M-62 106V66Q-44 54-24 72T14 96V106Z', drawCloud(-32, 36)),
    fillPaths('ground', 'M-62 106V92Q-34 84 4 106Z'),
    fillPaths(
      'darkGreen',
      'M-44 96C-52 86-46 66-42 54-38 66-32 86-40 96Z',
      'M-30 98C-36 90-31 78-28 69-25 78-20 90-26 98Z',
    ),
    strokePaths('cream', 1.2, 'M-20 52q3-3 5 1q2-4 5-1'),
  ],
  7,
);

export const STAGE = addMirrorImage([
  fillPaths('haze', 'M-62-40H-8C-8 10-18 48-40 70Q-28 86-28 106H-62Z'),
  strokePaths(
    'sky',
    1.2,
    'M-22-40C-22 10-28 44-46 68M-38-40C-38 10-40 42-53 67M-45 76q7 14 6 30M-53 76q3 14 2 30',
  ),
  strokePaths('gold', 3, 'M-62 73Q-50 75-40 70'),
  fillPaths('gold', drawArch(-20, 99, 8, 6), drawArch(-4, 99, 8, 6)),
  fillPaths('cream', drawStar(-10, 54, 3), drawCircle(0, 20, 1.2), drawCircle(-18, 78, 1)),
]);

export const CLOISTER = addMirrorImage([
  fillPaths('haze', drawArch(-56, 40, 22, 66), drawArch(-28, 40, 22, 66)),
  strokePaths('ground', 1, 'M-17 40v14M-45 40v14'),
  fillPaths('gold', drawArch(-21, 53, 8, 5), drawArch(-49, 53, 8, 5)),
  fillPaths(
    'darkGreen',
    'M-31 94q-6-12 0-22q6 10 0 22ZM-31 95q-12-4-13-16q11 4 13 16ZM-31 95q2-12 13-16q-1 12-13 16Z',
  ),
  fillPaths('wood', drawRect(-38, 92, 14, 3), 'M-37 95h12l-2 10h-8Z'),
]);
