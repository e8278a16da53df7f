import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme.js';
import AppText from './AppText.js';

export default function Badge({ label, tone = 'neutral' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
