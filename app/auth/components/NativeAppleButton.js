import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, radii } from '../../common/theme.js';

/** The button that iOS draws and translates itself. It has no busy or disabled state. */
export default function NativeAppleButton({ onPress }) {
  return (
    <AppleAuthenticationButton
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: CONTROL_HEIGHT },
});
