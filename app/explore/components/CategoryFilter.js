import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Section from '../../common/components/Section.js';
import { spacing } from '../../common/theme.js';
import CategoryChips from '../../map/components/CategoryChips.js';

export default function CategoryFilter({ control }) {
  const { t } = useTranslation();
  const { value: categories, onChange } = useController({ control, name: 'categories' }).field;

  return (
    <Section title={t('explore.filters.categories')}>
      <View style={styles.chips}>
        <CategoryChips categories={categories} onChange={onChange} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
