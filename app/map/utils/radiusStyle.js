import { colors } from '../../common/theme.js';

/** The circle of the search radius. */
export const RADIUS_STYLE = {
  strokeWidth: 1.5,
  strokeColor: `${colors.accentText}B3`,
  fillColor: `${colors.accent}14`,
};
