import { Text } from 'react-native';

import { colors, typography } from '../theme.js';

/** Text in one of the theme's `typography` variants. */
export default function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
