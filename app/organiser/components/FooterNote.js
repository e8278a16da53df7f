import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Icon from '../../common/components/Icon.js';
import useAnnouncement from '../../common/hooks/useAnnouncement.js';
import { colors, spacing } from '../../common/theme.js';

/** Says why a footer's buttons are unavailable, in less height than a Banner. */
export default function FooterNote({ icon, message }) {
  useAnnouncement(message);
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={colors.warningText} />
      <AppText
        role="alert"
        variant="caption"
        color={colors.warningText}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
