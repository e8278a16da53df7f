import { formatKilometres, getDistanceKm, isInRegion } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import useAnnouncement from '../../common/hooks/useAnnouncement.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';

const MIN_SHOWN_DISTANCE_KM = 2;

function describePin(pin, { t, i18n }) {
  if (!pin) return { detail: t('map.picker.placeHint') };
  const { coordinates, place, isDeviceLocation } = pin;
  if (!isInRegion(coordinates)) return { title: t('map.picker.outsideRegion') };
  if (isDeviceLocation) return { title: t('common.myLocation'), detail: place.label };

  const distanceKm = Math.round(getDistanceKm(place, coordinates));
  if (place.kind !== 'municipality' || distanceKm < MIN_SHOWN_DISTANCE_KM) {
    return { title: place.label, detail: place.detail };
  }
  const distance = formatKilometres(distanceKm, i18n.language);
  return { title: place.label, detail: t('map.picker.centreDistance', { distance }) };
}

/** Names the `pin` of usePin. */
export default function PinSummary({ pin }) {
  const { title, detail } = describePin(pin, useTranslation());
  useAnnouncement(title ?? detail);
  return (
    <View accessible style={styles.row}>
      <Icon name="location" size={24} color={pin ? colors.pin : colors.muted} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        )}
        {Boolean(detail) && (
          <AppText variant="small" color={colors.muted} maxFontSizeMultiplier={1.5}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
