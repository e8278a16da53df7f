import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';
import useOpenMapPicker from '../hooks/useOpenMapPicker.js';
import { getOriginPlaceName, isLocationFailure } from '../utils/origin.js';

/** Names the search origin, as the screen's title, and opens the map picker. */
export default function OriginChip({ textVariant }) {
  const { t } = useTranslation();
  const openMapPicker = useOpenMapPicker();
  const { origin, locationStatus } = useStore(useServices().search.originStore);
  const isAtDevice = origin.source === 'device' && !isLocationFailure(locationStatus);
  const name = isAtDevice ? t('common.myLocation') : getOriginPlaceName(origin, t);

  return (
    <Touchable
      aria-label={t('explore.origin.label', { name })}
      accessibilityHint={t('explore.pickPlace')}
      style={styles.chip}
      onPress={openMapPicker}
    >
      <Icon name="location" size={22} color={colors.pin} />
      <AppText
        adjustsFontSizeToFit
        variant={textVariant}
        minimumFontScale={0.75}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
