import { CATEGORIES } from '@cercavila/functions/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../common/components/Chip.js';
import Section from '../../common/components/Section.js';
import { categoryThemes, spacing } from '../../common/theme.js';

export default function CategoryFilter({ control }) {
  const { t } = useTranslation();
  const { value: categories, onChange } = useController({ control, name: 'categories' }).field;

  function toggleCategory(category) {
    const otherCategories = categories.filter((selected) => selected !== category);
    onChange(categories.includes(category) ? otherCategories : [...categories, category]);
  }

  return (
    <Section title={t('explore.filters.categories')}>
      <View style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            icon={categoryThemes[category].icon}
            iconColor={categoryThemes[category].color}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
