import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, spacing, tones } from '../theme.js';
import Banner from './Banner.js';

// Clears the tab bar or a ScreenFooter.
const BOTTOM_CLEARANCE = 88;

function renderToast({ isVisible, text1, props: { tone, action } }) {
  if (!isVisible) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone={tone}
        message={text1}
        action={action}
        style={[styles.toast, { borderColor: tones[tone].color }]}
      />
    </View>
  );
}

/** Renders the messages of showToast. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="banner"
      config={{ banner: renderToast }}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', paddingHorizontal: spacing.lg },
  toast: { borderWidth: StyleSheet.hairlineWidth, boxShadow: `0 8px 24px ${colors.scrim}` },
});
