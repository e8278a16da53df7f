import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';
import { hasTranslationText } from '../utils/formValues.js';

/** A tab for each of `languages`, marked if its translation has text or an error. */
export default function LanguageTabs({ control, languages, selectedLanguage, onSelect }) {
  const { t } = useTranslation();
  const translations = useWatch({ control, name: 'translations' });
  const { errors } = useFormState({ control });

  function renderMark(language) {
    if (errors.translations?.[language]) {
      return <Icon name="alert-circle" size={16} color={colors.dangerText} />;
    }
    if (!hasTranslationText(translations[language])) return null;
    return <Icon name="checkmark-circle" size={16} color={colors.successText} />;
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {languages.map((language) => {
        const isSelected = language === selectedLanguage;
        const label = t(`common.languages.${language}`);
        return (
          <Touchable
            key={language}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => onSelect(language)}
          >
            <AppText variant="cardTitle" color={isSelected ? colors.text : colors.muted}>
              {label}
            </AppText>
            {renderMark(language)}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selected: { borderBottomColor: colors.accentText },
});
