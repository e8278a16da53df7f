import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import useServices from '../../common/hooks/useServices.js';

export default function WiderRadiusButton({
  widerRadius: { radiusKm, extraCount },
  ...buttonProps
}) {
  const { t } = useTranslation();
  const { search } = useServices();
  return (
    <Button
      icon="expand-outline"
      label={t('explore.widerRadius', { extraCount, radiusKm })}
      onPress={() => search.updateQuery({ radiusKm })}
      {...buttonProps}
    />
  );
}
