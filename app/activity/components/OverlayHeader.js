import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../common/theme.js';

export const OVERLAY_HEADER_HEIGHT = 56;

/** A row of buttons over the top of a screen whose picture extends under the status bar. */
export default function OverlayHeader({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { height: top + OVERLAY_HEADER_HEIGHT, paddingTop: top }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
