import { categoryThemes, colors } from '../../common/theme.js';

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16));

function mixColors(baseColor, addedColor, ratio) {
  const addedChannels = parseChannels(addedColor);
  const channels = parseChannels(baseColor).map((channel, index) =>
    Math.round(channel + (addedChannels[index] - channel) * ratio),
  );
  return `rgb(${channels.join(', ')})`;
}

const { charity, festival, gastronomy, heritage, nature, sports, workshops } = categoryThemes;

const FIXED_COLORS = {
  cream: mixColors(colors.text, heritage.color, 0.22),
  sand: heritage.color,
  stone: mixColors(heritage.color, gastronomy.shade, 0.28),
  wood: mixColors(gastronomy.color, gastronomy.shade, 0.4),
  brown: gastronomy.shade,
  skin: mixColors(gastronomy.color, colors.text, 0.45),
  gold: festival.color,
  orange: gastronomy.color,
  red: colors.pin,
  darkRed: colors.dangerFill,
  pink: charity.color,
  green: nature.color,
  darkGreen: mixColors(nature.color, nature.shade, 0.5),
  lightBlue: sports.color,
  blue: colors.accent,
};

/** The `[primary, secondary]` colours of clothes and objects. */
export const ACCENT_PAIRS = [
  [colors.pin, sports.color],
  [workshops.color, colors.pin],
  [gastronomy.color, workshops.color],
  [sports.color, gastronomy.color],
  [charity.color, workshops.color],
];

/** How far the sky and the halo behind the motif are from the category's shade to its colour. */
export const LIGHTINGS = [
  { sky: 0, halo: 0.24 },
  { sky: 0.42, halo: 0.08 },
  { sky: 0.16, halo: 0.4 },
];

/** Returns the colour of each colorName. All derive from the theme. */
export function createPalette(category, { lighting, accentPair: [primary, secondary] }) {
  const { color, shade } = categoryThemes[category];
  return {
    ...FIXED_COLORS,
    primary,
    darkPrimary: mixColors(primary, shade, 0.3),
    secondary,
    sky: mixColors(shade, color, lighting.sky),
    halo: mixColors(shade, color, lighting.halo),
    haze: mixColors(shade, color, (lighting.sky + lighting.halo) / 2),
    ground: mixColors(shade, colors.background, 0.3),
    ink: mixColors(shade, colors.background, 0.7),
  };
}
