import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * A pill of 36 points inside a touch target of 44, so wrapped rows need a columnGap only.
 * `role` is `checkbox`, `radio` or `button`.
 */
export default function Chip({
  label,
  icon,
  iconColor = colors.muted,
  isSelected = false,
  role = 'checkbox',
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? colors.text : iconColor} />}
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
