import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, CONTROL_HEIGHT, radii, spacing, typography } from '../theme.js';
import Field from './Field.js';

/** A labelled text input. `accessory` is shown at its trailing edge. */
export default function TextField({
  label,
  hint,
  errorKey,
  accessory,
  style,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} errorKey={errorKey} style={style}>
      <View style={[styles.outline, isFocused && styles.focused, errorKey && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accentText}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 136, textAlignVertical: 'top' },
});
