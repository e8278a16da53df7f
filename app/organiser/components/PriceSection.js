import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Section from '../../common/components/Section.js';
import SwitchRow from '../../common/components/SwitchRow.js';
import EditorTextField from './EditorTextField.js';

export default function PriceSection({ editor: { form, setValues } }) {
  const { t } = useTranslation();
  const isFree = useWatch({ control: form.control, name: 'isFree' });
  return (
    <Section title={t('organiser.editor.sections.price')}>
      <SwitchRow
        label={t('common.free')}
        value={isFree}
        onValueChange={(value) => setValues({ isFree: value })}
      />
      {!isFree && (
        <EditorTextField
          control={form.control}
          name="priceEur"
          inputMode="decimal"
          returnKeyType="done"
        />
      )}
    </Section>
  );
}
