import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';

/** A small text button with no padding, which lines up with the content around it. */
export default function InlineAction({ icon, label, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.action} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={colors.accentText} />}
      <AppText variant="label" color={colors.accentText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
