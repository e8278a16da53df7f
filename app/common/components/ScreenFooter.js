import { StyleSheet, View } from 'react-native';

import useBottomInset from '../hooks/useBottomInset.js';
import { colors, spacing } from '../theme.js';

/** The bar of main actions at the bottom of a Screen or Sheet. */
export default function ScreenFooter({ style, children }) {
  const paddingBottom = Math.max(useBottomInset(), spacing.sm) + spacing.xs;
  return <View style={[styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tabBar,
  },
});
