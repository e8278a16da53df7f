import { formatKilometres, LIMITS } from '@cercavila/functions/domain';
import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import { colors, MIN_TOUCH_SIZE } from '../../common/theme.js';

// Without a text for each value from 0, VoiceOver reads the slider as a percentage.
const SPOKEN_VALUES = Array.from({ length: LIMITS.radiusKm.max + 1 }, (_, value) => String(value));

export default function DistanceFilter({ control }) {
  const { t, i18n } = useTranslation();
  const { value: radiusKm, onChange } = useController({ control, name: 'radiusKm' }).field;

  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {t('explore.filters.distance')}
        </AppText>
        <AppText variant="cardTitle" color={colors.accentText}>
          {formatKilometres(radiusKm, i18n.language)}
        </AppText>
      </View>
      <Slider
        tapToSeek
        accessibilityLabel={t('explore.filters.distance')}
        accessibilityIncrements={SPOKEN_VALUES}
        accessibilityUnits={t('explore.filters.kilometres')}
        minimumValue={LIMITS.radiusKm.min}
        maximumValue={LIMITS.radiusKm.max}
        step={1}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.text}
        style={styles.slider}
        value={radiusKm}
        onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
