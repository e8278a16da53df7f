import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useHardwareBack from '../hooks/useHardwareBack.js';
import { colors, radii, spacing } from '../theme.js';

// The library's own backdrop, background and handle have English accessibility labels.
function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/** Returns a stable function that calls the latest `callback`, or nothing after the unmount. */
function useMountedCallback(callback) {
  const callbackRef = useRef(null);
  useEffect(() => {
    callbackRef.current = callback;
    return () => {
      callbackRef.current = null;
    };
  }, [callback]);
  return useCallback(() => callbackRef.current?.(), []);
}

function PresentedSheet({ onDismiss, ...sheetProps }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  // The library reports the end of the closing animation, by when the sheet can have been reopened.
  const handleDismiss = useMountedCallback(onDismiss);

  // Unless dismissed, a sheet that is unmounted before it starts to open stays in the portal.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet.present();
    return () => {
      sheet.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  useHardwareBack(handleDismiss);

  // A sibling of the navigator, which it therefore hides from VoiceOver. View ignores aria-modal.
  const ModalContainer = useCallback(
    ({ children }) => (
      <View accessibilityViewIsModal style={styles.container} onAccessibilityEscape={handleDismiss}>
        {children}
      </View>
    ),
    [handleDismiss],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      containerComponent={ModalContainer}
      handleComponent={Handle}
      topInset={insets.top + spacing.sm}
      onDismiss={handleDismiss}
      {...sheetProps}
    />
  );
}

/**
 * A modal bottom sheet that is open while it is mounted and its screen has focus. `onDismiss` is
 * called when the user closes it, and must unmount it.
 *
 * `children` render at the root, so they have no screen context. Without snapPoints, they start
 * with a BottomSheetView or one of the library's scrollables.
 */
export default function Sheet(sheetProps) {
  return useIsFocused() && <PresentedSheet {...sheetProps} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none', position: 'absolute', inset: 0 },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
});
