import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '@cercavila/functions/domain';

import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

/** A search box whose `label` is also its placeholder. */
export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        maxLength={LIMITS.searchTextLength.max}
        placeholder={label}
        placeholderTextColor={colors.muted}
        returnKeyType="search"
        selectionColor={colors.accentText}
        style={styles.input}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color={colors.muted}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
