import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import Banner from '../../common/components/Banner.js';
import useServices from '../../common/hooks/useServices.js';
import useOpenMapPicker from '../hooks/useOpenMapPicker.js';
import { isLocationFailure } from '../utils/origin.js';

/** Says why the origin is the region's centre, and offers the map picker. */
export default function LocationBanner({ style }) {
  const { t } = useTranslation();
  const openMapPicker = useOpenMapPicker();
  const { origin, locationStatus } = useStore(useServices().search.originStore);
  if (origin.source !== 'centre' || !isLocationFailure(locationStatus)) return null;

  return (
    <Banner
      icon="navigate-circle"
      message={t(`explore.location.${locationStatus}`)}
      action={{ label: t('explore.pickPlace'), onPress: openMapPicker }}
      style={style}
    />
  );
}
