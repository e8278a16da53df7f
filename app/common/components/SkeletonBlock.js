import { View } from 'react-native';

import { colors, radii } from '../theme.js';

export default function SkeletonBlock({ width = '100%', height = 16, borderRadius = radii.sm }) {
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceRaised }} />;
}
