import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

/**
 * @param {string} message
 * @param {{ tone?: string, action?: { label: string, onPress: Function } }} [options]
 */
export function showToast(message, { tone = 'success', action } = {}) {
  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  Toast.show({
    text1: message,
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { tone, action: action && { label: action.label, onPress: handleActionPress } },
  });
}
