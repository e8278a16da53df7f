import { LANGUAGES } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import RadioChips from '../../common/components/RadioChips.js';
import Section from '../../common/components/Section.js';
import useServices from '../../common/hooks/useServices.js';

export default function LanguageSection() {
  const { t, i18n } = useTranslation();
  const { languageStore, account } = useServices();
  const user = useSessionUser();

  function handleChange(language) {
    languageStore.setState({ selectedLanguage: language });
    if (user) account.queueChanges({ language });
  }

  return (
    <Section title={t('account.language')}>
      <RadioChips
        label={t('account.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={i18n.language}
        onChange={handleChange}
      />
    </Section>
  );
}
