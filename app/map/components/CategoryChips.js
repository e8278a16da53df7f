import { CATEGORIES } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';

import Chip from '../../common/components/Chip.js';
import { categoryThemes } from '../../common/theme.js';

/** A checkbox chip for each category, without a container. */
export default function CategoryChips({ categories = [], onChange }) {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => {
    const { icon, color } = categoryThemes[category];
    const isSelected = categories.includes(category);
    const toggledCategories = isSelected
      ? categories.filter((other) => other !== category)
      : [...categories, category];
    return (
      <Chip
        key={category}
        label={t(`common.categories.${category}`)}
        icon={icon}
        iconColor={color}
        isSelected={isSelected}
        onPress={() => onChange(toggledCategories)}
      />
    );
  });
}
