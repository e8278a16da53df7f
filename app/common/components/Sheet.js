import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

/**
 * A modal bottom sheet that is open while it is mounted. `children` start with a BottomSheetView
 * or one of the library's scrollables. They render at the root, so they have no screen context.
 */
export default function Sheet({ onDismiss, ...sheetProps }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    sheetRef.current.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      onDismiss={onDismiss}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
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
