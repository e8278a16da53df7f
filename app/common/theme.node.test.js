import { categoryThemes, colors, tones } from './theme.js';

const AA_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const textColors = [colors.textBody, colors.muted, colors.accentText, colors.dangerText];

test.each([
  ...textColors.map((color) => [color, colors.surfaceRaised]),
  ...Object.values(categoryThemes).map(({ color }) => [color, colors.surfaceRaised]),
  ...Object.values(tones).map(({ color, backgroundColor }) => [color, backgroundColor]),
  [colors.text, colors.accent],
  [colors.text, colors.dangerFill],
])('text in %s on %s meets AA contrast', (foreground, background) => {
  const contrast = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);

  expect(contrast).toBeGreaterThanOrEqual(AA_CONTRAST);
});
