import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import RadioChips from '../../common/components/RadioChips.js';
import Section from '../../common/components/Section.js';

export default function SettingFilter({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'setting' }).field;
  const title = t('explore.filters.setting');
  const options = [
    { value: 'any', label: t('explore.filters.anySetting') },
    { value: 'outdoor', label: t('common.settings.outdoor'), icon: 'sunny' },
    { value: 'indoor', label: t('common.settings.indoor'), icon: 'home' },
  ];

  return (
    <Section title={title}>
      <RadioChips label={title} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
