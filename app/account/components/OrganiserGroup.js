import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';

export default function OrganiserGroup({ account: { isOrganiser, organiserProfile } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileLabel = t(isOrganiser ? 'account.organiser.profile' : 'account.organiser.become');

  return (
    <ListGroup>
      {isOrganiser && (
        <ListRow
          icon="calendar-outline"
          label={t('account.organiser.activities')}
          onPress={() => navigation.navigate('MyActivities')}
        />
      )}
      <ListRow
        icon="megaphone-outline"
        aria-label={profileLabel}
        label={profileLabel}
        detail={isOrganiser ? organiserProfile?.name : t('account.organiser.becomeDetail')}
        onPress={() => navigation.navigate('OrganiserProfile')}
      />
    </ListGroup>
  );
}
