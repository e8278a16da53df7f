import { createRequire } from 'node:module';

import { categoryThemes, colors } from '@cercavila/app/common/theme.js';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const WIDTH = 900;
const HEIGHT = 1260;
const MARGIN = 70;
const TITLE_LINE_PATTERN = /\S.{0,12}(?=\s|$)|\S+/g;

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@fontsource/inter/files/inter-latin-800-normal.woff2'),
  'Poster',
);

function drawRings(context, color) {
  context.fillStyle = color;
  context.globalAlpha = 0.3;
  for (const radius of [520, 410, 300, 190]) {
    context.beginPath();
    context.arc(WIDTH - 190, 200, radius, 0, 2 * Math.PI);
    context.fill();
  }
  context.globalAlpha = 1;
}

/** Returns a portrait JPEG poster of the activity. */
export function drawPoster({ title, town, category }) {
  const { color, shade } = categoryThemes[category];
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = shade;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  drawRings(context, color);

  context.fillStyle = colors.text;
  context.font = '108px Poster';
  title.match(TITLE_LINE_PATTERN).forEach((line, index) => {
    context.fillText(line, MARGIN, 740 + index * 116, WIDTH - 2 * MARGIN);
  });
  context.fillStyle = color;
  context.font = '52px Poster';
  context.fillText(town.toUpperCase(), MARGIN, HEIGHT - MARGIN);
  return canvas.toBuffer('image/jpeg');
}
