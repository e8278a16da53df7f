import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../common/components/Chip.js';
import { spacing } from '../../common/theme.js';

const STATUS_FILTERS = ['all', 'published', 'draft', 'unpublished', 'past'];

export default function StatusFilter({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={t('organiser.list.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {STATUS_FILTERS.map((statusFilter) => (
        <Chip
          key={statusFilter}
          role="radio"
          label={t(`organiser.list.filters.${statusFilter}`)}
          isSelected={statusFilter === value}
          onPress={() => onChange(statusFilter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
