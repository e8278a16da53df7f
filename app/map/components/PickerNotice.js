import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Banner from '../../common/components/Banner.js';
import { colors } from '../../common/theme.js';
import { overlayStyles } from './overlayStyles.js';

function Hint({ text }) {
  return (
    <View style={[overlayStyles.surface, overlayStyles.pill, styles.hint]}>
      <AppText
        variant="caption"
        color={colors.textBody}
        maxFontSizeMultiplier={1.3}
        style={overlayStyles.pillText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Says why the phone was not located, how to locate an address, or how to move the pin. */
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
  if (!pin) return null;
  if (pin.place.kind === 'address') {
    return pin.isApproximate && <Hint text={t('map.picker.addressHint')} />;
  }
  return !pin.isMoved && <Hint text={t('map.picker.moveHint')} />;
}

const styles = StyleSheet.create({
  hint: { pointerEvents: 'none' },
});
