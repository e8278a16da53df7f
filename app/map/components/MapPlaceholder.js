import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Button from '../../common/components/Button.js';
import { colors, spacing } from '../../common/theme.js';

/** Covers a map that cannot draw yet, with the `progress` or `error` of the tiles' extraction. */
export default function MapPlaceholder({ progress, error, onRetry }) {
  const { t } = useTranslation();
  const textProps = {
    variant: 'small',
    color: colors.muted,
    maxFontSizeMultiplier: 1.3,
    style: styles.text,
  };

  if (error) {
    return (
      <View style={styles.cover}>
        <AppText role="alert" {...textProps}>
          {t('map.tiles.failed')}
        </AppText>
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cover}>
      {progress !== undefined && (
        <>
          <ActivityIndicator color={colors.muted} />
          <AppText {...textProps}>
            {t('map.tiles.preparing', { percent: Math.round(100 * progress) })}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    // Above the map's controls, which would overlap the text on a small screen.
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  text: { maxWidth: 260, textAlign: 'center' },
});
