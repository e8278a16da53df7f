import { useTranslation } from 'react-i18next';

import useMemberAction from '../../../auth/hooks/useMemberAction.js';
import useSessionUser from '../../../auth/hooks/useSessionUser.js';
import ListGroup from '../../../common/components/ListGroup.js';
import ListRow from '../../../common/components/ListRow.js';
import useHiddenOrganisers from '../../hooks/useHiddenOrganisers.js';

/** Report and hide. The activity's own organiser sees neither. */
export default function DetailModeration({ activity, title }) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const runMemberAction = useMemberAction();
  const { organisers, hideOrganiser, showOrganiser } = useHiddenOrganisers();
  if (user?.id === activity.organiserId) return null;

  const organiser = { id: activity.organiserId, name: activity.organiserName };
  const isHidden = organisers.some(({ id }) => id === organiser.id);

  function handleReportPress() {
    const params = { activityId: activity.id, title };
    runMemberAction({ type: 'navigate', routeName: 'ReportActivity', params });
  }

  return (
    <ListGroup>
      <ListRow icon="flag-outline" label={t('activity.report.open')} onPress={handleReportPress} />
      <ListRow
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={t(
          isHidden ? 'activity.hiddenOrganisers.showAgain' : 'activity.hiddenOrganisers.hide',
        )}
        trailingIcon={null}
        onPress={() => (isHidden ? showOrganiser(organiser) : hideOrganiser(organiser))}
      />
    </ListGroup>
  );
}
