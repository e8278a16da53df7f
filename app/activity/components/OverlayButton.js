import { StyleSheet } from 'react-native';

import IconButton from '../../common/components/IconButton.js';
import { colors } from '../../common/theme.js';

/** An IconButton that stays legible over any picture. */
export default function OverlayButton(iconButtonProps) {
  return <IconButton style={styles.button} {...iconButtonProps} />;
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.scrim },
});
