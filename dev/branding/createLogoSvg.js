import { categoryThemes, colors } from '@cercavila/app/common/theme.js';

const PIN_OUTLINE = 'M512 880C482 836 334 694 334 560a178 178 0 0 1 356 0C690 694 542 836 512 880Z';
const PIN_HOLE = 'M432 560a80 80 0 1 0 160 0a80 80 0 1 0 -160 0Z';

const PENNANTS = [
  { x: 240, y: 174, degrees: 17, category: 'family' },
  { x: 375, y: 205, degrees: 9, category: 'nature' },
  { x: 512, y: 216, degrees: 0, category: 'festival' },
  { x: 649, y: 205, degrees: -9, category: 'music' },
  { x: 784, y: 174, degrees: -17, category: 'sports' },
];

function createPennant({ x, y, degrees, category }) {
  const { color } = categoryThemes[category];
  return `<path d="M-50 4H50L0 112Z" fill="${color}" stroke="${color}" transform="translate(${x} ${y}) rotate(${degrees})"/>`;
}

/** Returns the logo, a map pin under festival bunting, as a square SVG of 1024 units. */
export function createLogoSvg({ scale, background = 'none' }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <rect width="1024" height="1024" fill="${background}"/>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -504)" stroke-width="16"
      stroke-linecap="round" stroke-linejoin="round">
      ${PENNANTS.map(createPennant).join('')}
      <path d="M152 142Q512 290 872 142" fill="none" stroke="${colors.text}"/>
      <path d="${PIN_OUTLINE}${PIN_HOLE}" fill="${colors.pin}" fill-rule="evenodd" stroke="${colors.pin}"/>
    </g>
  </svg>`;
}
