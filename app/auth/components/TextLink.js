import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';

/** A secondary action in small type, inside a full-size touch target. */
export default function TextLink({ label, variant = 'label', style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <AppText variant={variant} color={colors.accentText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
});
