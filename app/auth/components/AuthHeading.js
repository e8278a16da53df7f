import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Logo from '../../common/components/Logo.js';
import useAnnouncement from '../../common/hooks/useAnnouncement.js';
import { colors, spacing } from '../../common/theme.js';

export default function AuthHeading({ title, message }) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Logo size={56} />
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color={colors.muted} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
  text: { textAlign: 'center' },
});
