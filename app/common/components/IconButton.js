import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A round button whose `label` is read by screen readers only. */
export default function IconButton({
  icon,
  label,
  color,
  isFilled,
  style,
  children,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.surfaceRaised },
});
