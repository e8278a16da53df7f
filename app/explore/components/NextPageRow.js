import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';

/** Ends a section, a result of useResultSection, that has more pages. */
export default function NextPageRow({ section: { isFetching, nextPageError, loadNextPage } }) {
  const { t } = useTranslation();
  if (nextPageError) return <ErrorBanner error={nextPageError} onRetry={loadNextPage} />;
  return (
    <Button
      variant="text"
      label={t(isFetching ? 'common.loading' : 'explore.showMore')}
      isLoading={isFetching}
      onPress={loadNextPage}
    />
  );
}
