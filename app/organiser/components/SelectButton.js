import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, CONTROL_HEIGHT, radii, spacing } from '../../common/theme.js';

/** A form control that looks like a text field and opens a picker. */
export default function SelectButton({ icon, value, placeholder, isInvalid, style, ...props }) {
  return (
    <Touchable
      aria-valuetext={value ?? undefined}
      style={[styles.button, isInvalid && styles.invalid, style]}
      {...props}
    >
      <Icon name={icon} color={colors.accentText} />
      <AppText color={value ? colors.text : colors.muted} style={styles.text}>
        {value ?? placeholder}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  text: { flexShrink: 1 },
});
