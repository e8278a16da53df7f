import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';
import useOpenMapPicker from '../hooks/useOpenMapPicker.js';
import { getOriginPlaceName, isLocationFailure } from '../utils/origin.js';

// adjustsFontSizeToFit ignores minimumFontScale, and would shrink a long name to 4 points.
const MAX_TITLE_LENGTH = 18;

/** Names the search origin, as the screen's title, and opens the map picker. */
export default function OriginChip({ isCompact }) {
  const { t } = useTranslation();
  const openMapPicker = useOpenMapPicker();
  const { origin, locationStatus } = useStore(useServices().search.originStore);
  const isAtDevice = origin.source === 'device' && !isLocationFailure(locationStatus);
  const isLocating = origin.source === 'centre' && locationStatus === 'pending';
  const name = isAtDevice ? t('common.myLocation') : getOriginPlaceName(origin, t);

  return (
    <Touchable
      aria-label={t('explore.origin.label', { name })}
      accessibilityHint={t('explore.pickPlace')}
      aria-busy={isLocating}
      style={styles.chip}
      onPress={openMapPicker}
    >
      {isLocating ? (
        <ActivityIndicator color={colors.pin} />
      ) : (
        <Icon name="location" size={22} color={colors.pin} />
      )}
      <AppText
        variant={isCompact || name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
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
