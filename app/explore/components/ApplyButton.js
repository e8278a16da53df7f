import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import useMatchCount from '../hooks/useMatchCount.js';

/** Watches the whole filters form, so that dragging the slider renders none of the other fields. */
export default function ApplyButton({ control, searchParameters, onPress }) {
  const { t } = useTranslation();
  const count = useMatchCount(control, searchParameters);
  const label =
    count === null ? t('explore.filters.apply') : t('explore.filters.applyWithCount', { count });
  return <Button label={label} onPress={onPress} />;
}
