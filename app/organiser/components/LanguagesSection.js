import { LANGUAGES } from '@cercavila/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../common/components/Banner.js';
import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';
import Section from '../../common/components/Section.js';
import { getTranslationLanguages, hasTranslationText } from '../utils/formValues.js';
import FieldAnchor from './FieldAnchor.js';
import FormRadioChips from './FormRadioChips.js';

export default function LanguagesSection({ editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = editor.form;
  const { errors } = useFormState({ control });
  const [originalLanguage, translations] = useWatch({
    control,
    name: ['originalLanguage', 'translations'],
  });
  const getLanguageName = (language) => t(`common.languages.${language}`);
  const translatedNames = getTranslationLanguages(originalLanguage)
    .filter((language) => hasTranslationText(translations[language]))
    .map(getLanguageName);

  return (
    <Section title={t('organiser.editor.sections.languages')}>
      <FormRadioChips
        control={control}
        name="originalLanguage"
        label={t('organiser.fields.originalLanguage')}
        options={LANGUAGES.map((value) => ({ value, label: getLanguageName(value) }))}
      />
      {hasTranslationText(translations[originalLanguage]) && (
        <Banner tone="warning" message={t('organiser.translations.sameAsOriginal')} />
      )}
      <FieldAnchor name="translations">
        <ListGroup>
          <ListRow
            icon="language"
            label={t('organiser.fields.translations')}
            detail={translatedNames.join(', ') || t('organiser.translations.none')}
            onPress={() => navigation.navigate('TranslationEditor')}
          />
        </ListGroup>
      </FieldAnchor>
      {errors.translations && (
        <Banner tone="danger" message={t('organiser.translations.tooLong')} />
      )}
    </Section>
  );
}
