import { writeFile } from 'node:fs/promises';

import { colors } from '@cercavila/app/common/theme.js';
import sharp from 'sharp';

import { resolveProjectPath } from '../scripts/paths.js';
import { createLogoSvg } from './createLogoSvg.js';

const ICON = { scale: 1, background: colors.background };

// Android crops the adaptive icon and the splash image to a circle, so they have a wide margin.
const APP_IMAGES = {
  'icon.png': ICON,
  'adaptive-icon.png': { scale: 0.58 },
  'splash.png': { scale: 0.88 },
  'logo.png': { scale: 1.3, sizePx: 288 },
};

function drawLogo({ sizePx = 1024, ...logoOptions }) {
  const image = sharp(Buffer.from(createLogoSvg(logoOptions))).resize(sizePx);
  // The App Store refuses an icon with an alpha channel.
  return (logoOptions.background ? image.removeAlpha() : image).png().toBuffer();
}

async function writeOutput(relativePath, content) {
  await writeFile(resolveProjectPath(relativePath), content);
  console.log(`Wrote ${relativePath}`);
}

for (const [fileName, options] of Object.entries(APP_IMAGES)) {
  await writeOutput(`app/assets/${fileName}`, await drawLogo(options));
}

// functions/ deploys alone, so its pages get a copy of the theme's colours and of the icon.
const pageIcon = await drawLogo({ ...ICON, sizePx: 400 });
await writeOutput(
  'functions/src/pages/brand.generated.js',
  `// Written by npm run build:icons.
export const COLORS = ${JSON.stringify(colors)};
export const ICON_PNG_BASE64 = '${pageIcon.toString('base64')}';
`,
);
