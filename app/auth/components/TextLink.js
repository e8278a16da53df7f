import { StyleSheet } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE } from '../../common/theme.js';

/** A secondary action in small type, inside a full-size touch target. */
export default function TextLink({ label, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <AppText variant="label" color={colors.accentText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
