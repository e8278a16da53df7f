import { CATEGORIES } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';

import Section from '../../common/components/Section.js';
import { categoryThemes } from '../../common/theme.js';
import EditorTextField from './EditorTextField.js';
import FieldAnchor from './FieldAnchor.js';
import FormRadioChips from './FormRadioChips.js';

export default function AboutSection({ editor: { form } }) {
  const { t } = useTranslation();
  const categoryOptions = CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
    icon: categoryThemes[category].icon,
    iconColor: categoryThemes[category].color,
  }));

  return (
    <Section title={t('organiser.editor.sections.about')}>
      <EditorTextField
        control={form.control}
        name="title"
        placeholder={t('organiser.editor.titlePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <EditorTextField
        control={form.control}
        name="description"
        placeholder={t('organiser.editor.descriptionPlaceholder')}
        multiline
        scrollEnabled={false}
      />
      <FieldAnchor name="category">
        <FormRadioChips
          control={form.control}
          name="category"
          label={t('organiser.fields.category')}
          options={categoryOptions}
        />
      </FieldAnchor>
    </Section>
  );
}
