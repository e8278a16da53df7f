import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Card from './Card.js';

/** A question that blocks the screen while it is mounted. `children` are its buttons. */
export default function Dialog({ title, message, onDismiss, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <Card accessibilityViewIsModal style={styles.card} onAccessibilityEscape={onDismiss}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {message && <AppText color={colors.muted}>{message}</AppText>}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  card: { width: '100%', maxWidth: 400, maxHeight: '85%', borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
