import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import useAnnouncement from '../../common/hooks/useAnnouncement.js';
import { colors, spacing } from '../../common/theme.js';
import AuthEmblem from './AuthEmblem.js';

export default function AuthHeading({ mode, pendingAction }) {
  const { t } = useTranslation();
  const title = t(`auth.${mode}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <AuthEmblem activity={pendingAction.activity} />
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color={colors.muted} style={styles.text}>
        {t(mode === 'signIn' ? `auth.reasons.${pendingAction.type}` : `auth.${mode}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
  text: { textAlign: 'center' },
});
