import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import { colors, spacing } from '../../common/theme.js';
import { overlayStyles } from '../../map/components/overlayStyles.js';

/** Floats over cached results while they are refreshed, so that no row moves. */
export default function UpdatingPill() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('explore.updating')}
      style={[overlayStyles.surface, overlayStyles.pill, styles.pill]}
    >
      <ActivityIndicator color={colors.accentText} />
      <AppText variant="label">{t('explore.updating')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    pointerEvents: 'none',
    position: 'absolute',
    bottom: spacing.lg,
    backgroundColor: colors.accentSurface,
  },
});
