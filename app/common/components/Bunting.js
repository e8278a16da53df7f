import Svg, { Path } from 'react-native-svg';

import { categoryThemes, colors } from '../theme.js';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 48;
const SAG = 20;
const PENNANT_CATEGORIES = [
  'family',
  'nature',
  'festival',
  'theatre',
  'music',
  'culture',
  'sports',
];

// Each pennant hangs from, and is tangent to, the parabola of the line.
const PENNANTS = PENNANT_CATEGORIES.map((category, index) => {
  const position = (index + 1) / (PENNANT_CATEGORIES.length + 1);
  const y = 2 + 4 * SAG * position * (1 - position);
  const degrees = (Math.atan((4 * SAG * (1 - 2 * position)) / VIEW_WIDTH) * 180) / Math.PI;
  return {
    color: categoryThemes[category].color,
    transform: `translate(${position * VIEW_WIDTH} ${y}) rotate(${degrees})`,
  };
});

/** The brand's decoration: a line of festival pennants. */
export default function Bunting({ width }) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path
        d={`M0 2 Q${VIEW_WIDTH / 2} ${2 + 2 * SAG} ${VIEW_WIDTH} 2`}
        fill="none"
        stroke={colors.controlBorder}
        strokeWidth={1.2}
      />
      {PENNANTS.map(({ color, transform }) => (
        <Path
          key={color}
          d="M-9 0 H9 L0 21 Z"
          fill={color}
          stroke={color}
          strokeLinejoin="round"
          strokeWidth={1.5}
          transform={transform}
        />
      ))}
    </Svg>
  );
}
