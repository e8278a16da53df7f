import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import { colors, radii, spacing } from '../../common/theme.js';

/** Floats over cached results while they are refreshed, so that no row moves. */
export default function UpdatingPill() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('explore.updating')} style={styles.pill}>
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
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
