import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../common/components/AppText.js';
import Button from '../common/components/Button.js';
import Screen from '../common/components/Screen.js';
import ScreenFooter from '../common/components/ScreenFooter.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import { colors } from '../common/theme.js';
import LanguageTabs from './components/LanguageTabs.js';
import TranslationField from './components/TranslationField.js';
import { getTranslationLanguages } from './utils/formValues.js';

export default function TranslationEditorScreen({ editor: { form } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const languages = getTranslationLanguages(form.getValues('originalLanguage'));
  const [language, setLanguage] = useState(languages[0]);

  return (
    <Screen title={t('organiser.fields.translations')} exitButton="back">
      <LanguageTabs
        control={form.control}
        languages={languages}
        selectedLanguage={language}
        onSelect={setLanguage}
      />
      <ScreenScrollView key={language}>
        <TranslationField
          form={form}
          name="title"
          language={language}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(`translations.${language}.description`)}
        />
        <TranslationField
          form={form}
          name="description"
          language={language}
          multiline
          numberOfLines={6}
        />
        <AppText variant="small" color={colors.muted}>
          {t('organiser.translations.intro')}
        </AppText>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => navigation.popTo('ActivityForm')} />
      </ScreenFooter>
    </Screen>
  );
}
