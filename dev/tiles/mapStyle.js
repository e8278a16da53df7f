import { createRequire } from 'node:module';

import { GlobalFonts } from '@napi-rs/canvas';

import { MAP_COLORS } from './palette.js';

const { resolve } = createRequire(import.meta.url);

/** Registers a font file of a package, and returns its family name for `context.font`. */
export function registerFont(specifier, familyName) {
  GlobalFonts.registerFromPath(resolve(specifier), familyName);
  return familyName;
}

const registerInter = (variant) =>
  registerFont(`@fontsource/inter/files/inter-latin-${variant}.woff2`, `Inter-${variant}`);

export const BOLD_FONT = registerInter('700-normal');
const SEMIBOLD_FONT = registerInter('600-normal');
const MEDIUM_FONT = registerInter('500-normal');
const ITALIC_FONT = registerInter('500-italic');

const { city, town, village, faintText, seaText } = MAP_COLORS;

/**
 * Sizes are in points. A label without dotRadius is centred on its coordinates, or up to maxShift
 * above or below.
 */
export const LABEL_STYLES = {
  capital: { font: BOLD_FONT, size: 15, color: city, dotRadius: 3.5 },
  city: { font: SEMIBOLD_FONT, size: 13, color: city, dotRadius: 3 },
  town: { font: MEDIUM_FONT, size: 12, color: town, dotRadius: 2.5 },
  village: { font: MEDIUM_FONT, size: 11, color: village, dotRadius: 2 },
  foreignTown: { font: MEDIUM_FONT, size: 11, color: faintText, dotRadius: 2 },
  locality: { font: ITALIC_FONT, size: 10.5, color: village, dotRadius: 1.5 },
  neighbourhood: { font: MEDIUM_FONT, size: 10.5, color: village },
  comarca: { font: SEMIBOLD_FONT, size: 9.5, color: faintText, letterSpacing: 1.2, maxShift: 32 },
  territory: { font: SEMIBOLD_FONT, size: 10, color: faintText, letterSpacing: 2 },
  sea: { font: ITALIC_FONT, size: 12, color: seaText, letterSpacing: 1 },
};

/** Boundary lines in drawing order, with their width in points at each zoom from minZoom on. */
export const LINE_STYLES = {
  foreignMunicipalities: { color: MAP_COLORS.foreignLine, minZoom: 11, widths: [0.75] },
  municipalities: { color: MAP_COLORS.municipalityLine, minZoom: 9, widths: [0.4, 0.6, 0.75, 1] },
  comarques: { color: MAP_COLORS.comarcaLine, minZoom: 7, widths: [0.35, 0.6, 0.9, 1.1, 1.5] },
  regions: { color: MAP_COLORS.comarcaLine, minZoom: 0, widths: [1.25] },
};
