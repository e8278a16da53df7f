import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import useBottomInset from '../hooks/useBottomInset.js';
import { spacing } from '../theme.js';

// Keeps the focused field's error, and the top of the next control, above the keyboard.
const KEYBOARD_CLEARANCE = 96;

/** The padded, scrolling body of a Screen. It scrolls a focused input clear of the keyboard. */
export default function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      indicatorStyle="white"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
