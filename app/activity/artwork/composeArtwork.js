import { ARTWORK_BY_CATEGORY } from './artworkByCategory.js';
import { ACCENT_PAIRS, createPalette, LIGHTINGS } from './palette.js';
import { drawArch, drawCircle, drawRect, fillPaths, MIRROR_TRANSFORM } from './shapes.js';

// A motif fills a square of 120 units and stands on a ground at y = 104. The wide view extends that
// square upwards and to both sides.
const SQUARE_VIEW_BOX = '0 0 120 120';
const WIDE_VIEW_BOX = '-60 -38 240 158';

// react-native-svg runs a parser on each transform that is a string, in every render.
const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

const SKY = fillPaths('sky', drawRect(-62, -40, 244, 162));
const GROUND = fillPaths('ground', drawRect(-62, 104, 244, 18));
const HALOS = [
  drawCircle(60, 60, 50),
  drawArch(12, 8, 96, 98),
  // The flower of Barcelona's paving tiles.
  'M35 35a25 25 0 1 1 50 0a25 25 0 1 1 0 50a25 25 0 1 1-50 0a25 25 0 1 1 0-50Z',
].map((pathData) => fillPaths('halo', pathData));

/** Returns a function that picks one option a call, in a sequence that depends only on seedText. */
function createPicker(seedText) {
  let hash = [...seedText].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return (options) => {
    const option = options[hash % options.length];
    hash = Math.floor(hash / options.length);
    return option;
  };
}

/**
 * Returns the `{ viewBox, transform, paths }` of an activity's illustration; a path is the props of
 * an SVG path. activityId selects the motif, colours, halo and direction, the same in both views.
 */
export function composeArtwork({ activityId, category, isWide }) {
  const { motifs, scenery } = ARTWORK_BY_CATEGORY[category];
  const pickOption = createPicker(activityId);
  const motif = pickOption(motifs);
  const palette = createPalette(category, {
    lighting: pickOption(LIGHTINGS),
    accentPair: pickOption(ACCENT_PAIRS),
  });
  const halo = pickOption(HALOS);
  const isMirrored = pickOption([false, true]);

  const layers = [SKY, ...(isWide ? scenery : []), halo, GROUND, ...motif];
  return {
    viewBox: isWide ? WIDE_VIEW_BOX : SQUARE_VIEW_BOX,
    transform: isMirrored ? MIRROR_TRANSFORM : IDENTITY_MATRIX,
    paths: layers.map(({ colorName, pathData, strokeWidth, transform }) => ({
      d: pathData,
      fill: strokeWidth ? 'none' : palette[colorName],
      stroke: strokeWidth ? palette[colorName] : 'none',
      strokeWidth: strokeWidth ?? 0,
      // Every prop has a value, so that a recycled native view keeps none of its previous path.
      transform: transform ?? IDENTITY_MATRIX,
    })),
  };
}
