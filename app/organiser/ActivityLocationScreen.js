import { findTown } from '@cercavila/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAccount from '../account/hooks/useAccount.js';
import Screen from '../common/components/Screen.js';
import LocationPicker from '../map/components/LocationPicker.js';
import { toLocationValues } from './utils/toLocationValues.js';

export default function ActivityLocationScreen({ editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAccount().data?.organiserProfile;
  const { lat, lng, isLocationApproximate, addressText } = editor.form.getValues();
  const organiserTown = profile ? findTown(profile.town) : null;

  function handleConfirm(location) {
    editor.setValues(toLocationValues(location, editor.form.getValues()));
    navigation.popTo('ActivityForm');
  }

  return (
    <Screen title={t('organiser.fields.location')} exitButton="back">
      <LocationPicker
        initialCoordinates={lat === null ? organiserTown : { lat, lng }}
        initialSearchText={addressText}
        isInitiallyApproximate={lat === null || isLocationApproximate}
        searchLabel={t('organiser.location.search')}
        onConfirm={handleConfirm}
      />
    </Screen>
  );
}
