import { StyleSheet, View } from 'react-native';

import { spacing } from '../../common/theme.js';

/** Lays out `children` at the top of a TileMap, and `buttons` in its bottom right corner. */
export default function MapOverlay({ buttons, children }) {
  return (
    <>
      <View style={styles.buttons}>{buttons}</View>
      <View style={styles.top}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    pointerEvents: 'box-none',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  buttons: {
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl + spacing.xs,
    gap: spacing.sm,
  },
});
