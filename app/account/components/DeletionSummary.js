import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import TextLink from '../../auth/components/TextLink.js';
import useSessionUser from '../../auth/hooks/useSessionUser.js';
import AppText from '../../common/components/AppText.js';
import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';
import useOpenLegalPage from '../../common/hooks/useOpenLegalPage.js';
import { colors, spacing } from '../../common/theme.js';
import useAccount from '../hooks/useAccount.js';

/** Lists what a deletion removes. The organiser's data is left out only if there is known to be none. */
export default function DeletionSummary() {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const user = useSessionUser();
  const { isOrganiser = true, organiserProfile } = useAccount().data ?? {};

  return (
    <View>
      <AppText color={colors.textBody} style={styles.warning}>
        {t('account.deletion.warning')}
      </AppText>
      <ListGroup>
        <ListRow
          icon="person-outline"
          label={t('account.deletion.items.profile')}
          detail={user?.email}
        />
        <ListRow icon="heart-outline" label={t('account.deletion.items.favourites')} />
        <ListRow icon="chatbubble-ellipses-outline" label={t('account.deletion.items.feedback')} />
        {isOrganiser && (
          <ListRow
            icon="megaphone-outline"
            label={t('account.deletion.items.organiserProfile')}
            detail={organiserProfile?.name}
          />
        )}
        {isOrganiser && (
          <ListRow icon="calendar-outline" label={t('account.deletion.items.activities')} />
        )}
      </ListGroup>
      <TextLink
        role="link"
        label={t('account.deletion.details')}
        onPress={() => openLegalPage('delete-account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: spacing.lg },
});
