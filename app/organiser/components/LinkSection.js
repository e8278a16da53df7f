import { useTranslation } from 'react-i18next';

import FormUrlField from '../../common/components/FormUrlField.js';
import Section from '../../common/components/Section.js';
import EditorTextField from './EditorTextField.js';

export default function LinkSection({ editor }) {
  const { t } = useTranslation();
  return (
    <Section title={t('organiser.editor.sections.link')}>
      <EditorTextField
        FieldComponent={FormUrlField}
        control={editor.form.control}
        name="sourceUrl"
        hint={t('organiser.editor.sourceUrlHint')}
      />
    </Section>
  );
}
