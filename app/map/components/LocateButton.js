import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import IconButton from '../../common/components/IconButton.js';
import { colors, MIN_TOUCH_SIZE } from '../../common/theme.js';
import { overlayStyles } from './overlayStyles.js';

export default function LocateButton({ isLocating, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={overlayStyles.surface}>
      {isLocating ? (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.accentText}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="locate"
          label={t('map.picker.locate')}
          color={colors.accentText}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
