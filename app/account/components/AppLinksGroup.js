import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import Badge from '../../common/components/Badge.js';
import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';
import useOpenLegalPage from '../../common/hooks/useOpenLegalPage.js';
import useServices from '../../common/hooks/useServices.js';

/** The rows that visitors and members share. */
export default function AppLinksGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const openLegalPage = useOpenLegalPage();
  const { hiddenOrganisers } = useServices();
  const hiddenCount = useStore(hiddenOrganisers.store, (state) => state.organisers.length);

  return (
    <ListGroup>
      <ListRow
        icon="chatbubble-ellipses-outline"
        label={t('account.sendSuggestion')}
        onPress={() => runMemberAction({ type: 'navigate', routeName: 'Suggestion' })}
      />
      {hiddenCount > 0 && (
        <ListRow
          icon="eye-off-outline"
          aria-label={t('activity.hiddenOrganisers.title')}
          label={t('activity.hiddenOrganisers.title')}
          onPress={() => navigation.navigate('HiddenOrganisers')}
        >
          <Badge label={String(hiddenCount)} />
        </ListRow>
      )}
      <ListRow
        icon="information-circle-outline"
        label={t('account.about')}
        onPress={() => navigation.navigate('About')}
      />
      <ListRow
        role="link"
        icon="document-text-outline"
        label={t('auth.legal.terms')}
        trailingIcon="open-outline"
        onPress={() => openLegalPage('terms')}
      />
      <ListRow
        role="link"
        icon="shield-checkmark-outline"
        label={t('auth.legal.privacy')}
        trailingIcon="open-outline"
        onPress={() => openLegalPage('privacy')}
      />
    </ListGroup>
  );
}
