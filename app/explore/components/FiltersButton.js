import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import IconButton from '../../common/components/IconButton.js';
import { colors, radii, spacing } from '../../common/theme.js';

export default function FiltersButton({ activeCount, onPress }) {
  const { t } = useTranslation();
  const label =
    activeCount > 0
      ? t('explore.filters.activeLabel', { count: activeCount })
      : t('explore.filters.title');

  return (
    <IconButton isFilled icon="options-outline" label={label} onPress={onPress}>
      {activeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            {activeCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
