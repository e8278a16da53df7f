import { useTranslation } from 'react-i18next';

import AppText from '../../../common/components/AppText.js';
import Section from '../../../common/components/Section.js';
import { colors } from '../../../common/theme.js';
import MiniMap from '../../../map/components/MiniMap.js';

export default function DetailLocation({ activity, onOpenMapsApp }) {
  const { t } = useTranslation();
  const { lat, lng, isLocationApproximate } = activity;
  if (lat === null || lng === null) return null;

  return (
    <Section title={t('activity.detail.location')}>
      <MiniMap
        coordinates={{ lat, lng }}
        label={t('activity.detail.openMaps')}
        onPress={onOpenMapsApp}
      />
      {isLocationApproximate && (
        <AppText variant="small" color={colors.muted}>
          {t('activity.detail.approximateLocation')}
        </AppText>
      )}
    </Section>
  );
}
