import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../common/theme.js';

/** Styles of the controls that float over a map. */
export const overlayStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.surfaceRaised}, 0 2px 8px ${colors.scrim}`,
  },
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pillText: { flexShrink: 1, textAlign: 'center' },
});
