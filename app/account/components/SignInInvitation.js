import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import AppText from '../../common/components/AppText.js';
import Bunting from '../../common/components/Bunting.js';
import Button from '../../common/components/Button.js';
import Card from '../../common/components/Card.js';
import { colors, spacing } from '../../common/theme.js';

export default function SignInInvitation({ hasLapsed }) {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  const textKey = hasLapsed ? 'account.lapsed' : 'account.invitation';
  const buntingWidth = useWindowDimensions().width / 2 - spacing.lg;

  return (
    <Card>
      <View style={styles.bunting}>
        <Bunting width={buntingWidth} />
        <Bunting width={buntingWidth} />
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="section" style={styles.text}>
          {t(`${textKey}.title`)}
        </AppText>
        <AppText color={colors.muted} style={styles.text}>
          {t(`${textKey}.message`)}
        </AppText>
        <Button
          label={t('auth.signIn.submit')}
          style={styles.button}
          onPress={() => runMemberAction({ type: 'none' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bunting: { flexDirection: 'row', marginTop: -2 },
  content: { gap: spacing.sm, padding: spacing.lg },
  text: { textAlign: 'center' },
  button: { marginTop: spacing.sm },
});
