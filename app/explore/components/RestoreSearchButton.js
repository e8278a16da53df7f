import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import useServices from '../../common/hooks/useServices.js';

/** Returns to the cached search from one that cannot be loaded. */
export default function RestoreSearchButton({ variant }) {
  const { t } = useTranslation();
  const { search } = useServices();
  return (
    <Button
      variant={variant}
      label={t('explore.cache.restore')}
      onPress={search.restoreCachedSearch}
    />
  );
}
