import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = {
  primary: colors.text,
  secondary: colors.text,
  danger: colors.text,
  text: colors.accentText,
  dangerText: colors.dangerText,
};

/** `variant` is a key of LABEL_COLORS. While isLoading, shows a spinner and ignores presses. */
export default function Button({
  label,
  variant = 'primary',
  icon,
  iconColor = LABEL_COLORS[variant],
  isLoading,
  disabled,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], isLoading && styles.loading, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} color={iconColor} />
      )}
      <AppText variant="cardTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const textButton = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm };

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: colors.dangerFill },
  text: textButton,
  dangerText: textButton,
  loading: { opacity: 0.85 },
  label: { flexShrink: 1, textAlign: 'center' },
});
