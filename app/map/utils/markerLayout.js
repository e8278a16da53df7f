// The layout of assets/markers. Run `npm run build:markers` after changing a value.

/** Every marker image has this size in points, and marks its coordinates at MARKER_ANCHOR. */
export const MARKER_SIZE = { width: 44, height: 56 };
export const MARKER_ANCHOR = { x: 22, y: 47 };

/** The counts that have a cluster image. From 10 on, an image reads "10+". */
export const CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500];
