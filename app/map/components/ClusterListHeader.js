import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import IconButton from '../../common/components/IconButton.js';
import { colors, spacing } from '../../common/theme.js';

export default function ClusterListHeader({ town, itemCount, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" numberOfLines={2}>
          {town}
        </AppText>
        <AppText variant="small" color={colors.muted}>
          {t('map.results.count', { count: itemCount })}
        </AppText>
      </View>
      <IconButton icon="close" label={t('common.close')} isFilled onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
  texts: { flex: 1 },
});
