// A browser has no system text size, so the preview scales the theme's type instead. This module
// must load before any component creates its styles.
import { typography } from '@cercavila/app/common/theme.js';
import { Dimensions } from 'react-native';

const fontScale = globalThis.previewOptions?.fontScale ?? 1;

Dimensions.get('window').fontScale = fontScale;
for (const textStyle of Object.values(typography)) {
  textStyle.fontSize *= fontScale;
  textStyle.lineHeight *= fontScale;
}
