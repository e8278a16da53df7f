// A drawing is an array of layers, back to front. A layer is one SVG path:
// `{ colorName, pathData, strokeWidth?, transform? }`, where colorName is a key of the palette.
// The draw functions return clockwise path data, so shapes that overlap in one layer leave no hole.

/** Flips a drawing about the centre of the motif's square. */
export const MIRROR_TRANSFORM = 'translate(120 0) scale(-1 1)';

export function fillPaths(colorName, ...paths) {
  return { colorName, pathData: paths.join(' ') };
}

export function strokePaths(colorName, strokeWidth, ...paths) {
  return { ...fillPaths(colorName, ...paths), strokeWidth };
}

/** Applies an SVG transform to layers, outside any that they already have. */
export function transformLayers(transform, layers) {
  return layers.map((layer) => ({
    ...layer,
    transform: layer.transform ? `${transform} ${layer.transform}` : transform,
  }));
}

export function drawEllipse(centreX, centreY, radiusX, radiusY) {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${centreX - radiusX} ${centreY} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0Z`;
}

export function drawCircle(centreX, centreY, radius) {
  return drawEllipse(centreX, centreY, radius, radius);
}

export function drawRect(x, y, width, height) {
  return `M${x} ${y} h${width} v${height} h${-width}Z`;
}

/** Returns a rectangle whose top is a semicircle. */
export function drawArch(x, y, width, height) {
  const radius = width / 2;
  return `M${x} ${y + height} V${y + radius} a${radius} ${radius} 0 0 1 ${width} 0 V${y + height}Z`;
}

/** Returns a star with four points. */
export function drawStar(x, y, radius) {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius} ${curve} ${x + radius} ${y} ${curve} ${x} ${y + radius} ${curve} ${x - radius} ${y} ${curve} ${x} ${y - radius}Z`;
}

/** Returns a cloud 26 units wide whose base starts at x, y. */
export function drawCloud(x, y) {
  return `M${x} ${y} a4 4 0 0 1 2 -7.5 a7 7 0 0 1 13 -2 a5 5 0 0 1 6 3 a3.3 3.3 0 0 1 0 6.5Z`;
}
