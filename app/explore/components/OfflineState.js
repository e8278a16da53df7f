import useFormatContext from '../../activity/hooks/useFormatContext.js';
import Button from '../../common/components/Button.js';
import EmptyState from '../../common/components/EmptyState.js';
import { describeSearch } from '../utils/describeSearch.js';
import RestoreSearchButton from './RestoreSearchButton.js';

/** Replaces the results of a search that is not cached, and offers the one that is. */
export default function OfflineState({ cachedResults, onRetry }) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const message = cachedResults
    ? t('explore.cache.otherSearch', { search: describeSearch(cachedResults, formatContext) })
    : t('explore.cache.none');

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.offline')}
      message={message}
    >
      {cachedResults ? (
        <RestoreSearchButton />
      ) : (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
