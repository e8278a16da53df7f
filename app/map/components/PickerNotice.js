import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Banner from '../../common/components/Banner.js';
import { colors } from '../../common/theme.js';
import { overlayStyles } from './overlayStyles.js';

/** Says why the phone was not located, or else how to move a pin that the user has not moved. */
export default function PickerNotice({ pin, locateFailure }) {
  const { t } = useTranslation();
  if (locateFailure) {
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: () => Linking.openSettings(),
    };
    return (
      <Banner
        tone="warning"
        message={t(`map.location.${locateFailure}`)}
        action={locateFailure === 'denied' ? settingsAction : null}
      />
    );
  }
  if (!pin || pin.isMoved) return null;
  return (
    <View style={[overlayStyles.surface, overlayStyles.pill, styles.hint]}>
      <AppText
        variant="caption"
        color={colors.textBody}
        maxFontSizeMultiplier={1.3}
        style={overlayStyles.pillText}
      >
        {t(pin.isApproximate ? 'map.picker.addressHint' : 'map.picker.moveHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { pointerEvents: 'none' },
});
