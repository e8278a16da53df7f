import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import FormTextField from '../../common/components/FormTextField.js';
import { colors, spacing } from '../../common/theme.js';

/** The translation of `name` (`title` or `description`) into `language`, below its original. */
export default function TranslationField({ form, name, language, ...inputProps }) {
  const { t } = useTranslation();
  const [originalText, originalLanguage] = form.getValues([name, 'originalLanguage']);
  return (
    <View style={styles.field}>
      <View style={styles.original}>
        <AppText variant="caption" color={colors.muted}>
          {t(`organiser.translations.original.${name}`, {
            language: t(`common.languages.${originalLanguage}`),
          })}
        </AppText>
        <ScrollView
          nestedScrollEnabled
          persistentScrollbar
          alwaysBounceVertical={false}
          indicatorStyle="white"
          keyboardShouldPersistTaps="always"
          style={styles.originalText}
        >
          <AppText selectable color={originalText ? colors.textBody : colors.muted}>
            {originalText || t('organiser.translations.emptyOriginal')}
          </AppText>
        </ScrollView>
      </View>
      <FormTextField
        control={form.control}
        name={`translations.${language}.${name}`}
        label={t(`organiser.translations.${name}`, { language: t(`common.languages.${language}`) })}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  original: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.controlBorder,
  },
  // A long original scrolls by itself, so that it stays beside the input above the keyboard.
  originalText: { maxHeight: 128 },
});
