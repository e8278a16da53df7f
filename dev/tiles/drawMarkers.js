import { createRequire } from 'node:module';

import { colors } from '@cercavila/app/common/theme.js';
import { MARKER_ANCHOR } from '@cercavila/app/map/utils/markerLayout.js';

import { BOLD_FONT, registerFont } from './mapStyle.js';

const ICONS_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT = registerFont(`${ICONS_PATH}/Fonts/Ionicons.ttf`, 'Ionicons');
const ICON_CODE_POINTS = createRequire(import.meta.url)(`${ICONS_PATH}/glyphmaps/Ionicons.json`);

const { x: CENTRE_X, y: TIP_Y } = MARKER_ANCHOR;

function drawDisc(context, { y, radius, color }) {
  context.beginPath();
  context.arc(CENTRE_X, y, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

/** Draws a disc whose tail ends at the anchor, and returns the y of the disc's centre. */
function drawBalloon(context, { radius, color, outlineColor, tailLength = 6, tailAngle = 0.4 }) {
  const centreY = TIP_Y - tailLength - radius;
  context.beginPath();
  context.arc(CENTRE_X, centreY, radius, Math.PI / 2 + tailAngle, Math.PI / 2 - tailAngle);
  context.lineTo(CENTRE_X, TIP_Y - 1);
  context.closePath();
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = outlineColor;
  context.stroke();
  context.fillStyle = color;
  context.fill();
  return centreY;
}

function drawCentredText(context, { text, font, y, color }) {
  context.font = font;
  context.textAlign = 'center';
  context.fillStyle = color;
  const { actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(text);
  context.fillText(text, CENTRE_X, y + (actualBoundingBoxAscent - actualBoundingBoxDescent) / 2);
}

/** @param {object} categoryTheme A value of the theme's categoryThemes. */
export function drawCategoryMarker(context, { color, icon }) {
  const y = drawBalloon(context, { radius: 15, color, outlineColor: colors.background });
  const text = String.fromCodePoint(ICON_CODE_POINTS[icon]);
  drawCentredText(context, { text, font: `18px ${ICON_FONT}`, y, color: colors.background });
}

export function drawClusterMarker(context, count) {
  const text = count < 10 ? String(count) : `${count}+`;
  const radius = 13 + 2 * String(count).length;
  const y = drawBalloon(context, { radius, color: colors.accent, outlineColor: colors.text });
  const font = `${16 - text.length}px "${BOLD_FONT}"`;
  drawCentredText(context, { text, font, y, color: colors.text });
}

export function drawPin(context) {
  const shape = { radius: 14, tailLength: 10, tailAngle: 0.92 };
  const y = drawBalloon(context, { ...shape, color: colors.pin, outlineColor: colors.text });
  drawDisc(context, { y, radius: 5, color: colors.text });
}

export function drawOrigin(context) {
  drawDisc(context, { y: TIP_Y, radius: 6.5, color: colors.text });
  drawDisc(context, { y: TIP_Y, radius: 4.5, color: colors.pin });
}
