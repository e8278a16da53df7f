import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import EmptyState from '../../common/components/EmptyState.js';
import useServices from '../../common/hooks/useServices.js';
import useOpenMapPicker from '../hooks/useOpenMapPicker.js';
import { getWiderRadius } from '../utils/getWiderRadius.js';
import { DEFAULT_QUERY, getQueryHash } from '../utils/searchQuery.js';
import WiderRadiusButton from './WiderRadiusButton.js';

export default function NoMatchesState({ results }) {
  const { t } = useTranslation();
  const { search } = useServices();
  const openMapPicker = useOpenMapPicker();
  const widerRadius = getWiderRadius(results);
  const canReset = getQueryHash(results.query) !== getQueryHash(DEFAULT_QUERY);

  return (
    <EmptyState icon="telescope-outline" title={t('explore.empty.title')}>
      {widerRadius && <WiderRadiusButton widerRadius={widerRadius} />}
      {!widerRadius && !canReset && (
        <Button icon="location" label={t('explore.pickPlace')} onPress={openMapPicker} />
      )}
      <Button
        variant={canReset && !widerRadius ? 'primary' : 'text'}
        label={t('explore.empty.reset')}
        disabled={!canReset}
        onPress={search.resetQuery}
      />
    </EmptyState>
  );
}
