import { useTranslation } from 'react-i18next';

import Badge from '../../common/components/Badge.js';

const STATUS_TONES = {
  draft: 'info',
  published: 'success',
  unpublished: 'warning',
  past: 'neutral',
  takenDown: 'danger',
};

/** `status` is a result of getBadgeStatus. */
export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`organiser.status.${status}`)} tone={STATUS_TONES[status]} />;
}
