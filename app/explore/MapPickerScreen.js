import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import Screen from '../common/components/Screen.js';
import useServices from '../common/hooks/useServices.js';
import LocationPicker from '../map/components/LocationPicker.js';

export default function MapPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { search } = useServices();
  const { lat, lng } = useStore(search.originStore, (state) => state.origin);

  function handleConfirm(location) {
    search.pickOrigin(location);
    navigation.goBack();
  }

  return (
    <Screen title={t('explore.pickPlace')} exitButton="close">
      <LocationPicker initialCoordinates={{ lat, lng }} onConfirm={handleConfirm} />
    </Screen>
  );
}
