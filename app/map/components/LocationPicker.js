import { isInRegion } from '@cercavila/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Button from '../../common/components/Button.js';
import ScreenFooter from '../../common/components/ScreenFooter.js';
import SearchField from '../../common/components/SearchField.js';
import { spacing } from '../../common/theme.js';
import usePin from '../hooks/usePin.js';
import { PIN_IMAGE } from '../utils/markerImages.js';
import LocateButton from './LocateButton.js';
import MapOverlay from './MapOverlay.js';
import PickerNotice from './PickerNotice.js';
import PinSummary from './PinSummary.js';
import PlaceSuggestions from './PlaceSuggestions.js';
import TileMap from './TileMap.js';
import ZoomButtons from './ZoomButtons.js';

function toLocation({ coordinates, place, isApproximate, isDeviceLocation = false }) {
  const { label, town, kind } = place;
  return { ...coordinates, label, town, kind, isApproximate, isDeviceLocation };
}

/**
 * Fills a Screen with a place search, a map with a pin, and a button that confirms the pin.
 * @param {object} props
 * @param {{ lat, lng } | null} props.initialCoordinates
 * @param {string} [props.initialSearchText] The address of initialCoordinates, or a text to look up.
 * @param {boolean} [props.isInitiallyApproximate] Whether initialCoordinates are approximate.
 * @param {Function} props.onConfirm Receives
 *   `{ lat, lng, label, town, kind, isApproximate, isDeviceLocation }`.
 */
export default function LocationPicker({
  initialCoordinates,
  initialSearchText = '',
  isInitiallyApproximate = false,
  searchLabel,
  onConfirm,
}) {
  const { t } = useTranslation();
  const {
    pin,
    viewportProps,
    movePin,
    selectSuggestion,
    selectDeviceLocation,
    isLocating,
    locateFailure,
  } = usePin({
    coordinates: initialCoordinates,
    addressText: initialSearchText,
    isApproximate: isInitiallyApproximate,
  });
  const [searchText, setSearchText] = useState(initialSearchText);
  const [isSearching, setIsSearching] = useState(!initialCoordinates);
  const areSuggestionsShown = isSearching && searchText.trim() !== '';
  const pinMarker = { id: 'pin', image: PIN_IMAGE, label: t('map.picker.pin'), onDragEnd: movePin };

  function closeSuggestions() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  function handleChangeText(text) {
    setSearchText(text);
    setIsSearching(true);
  }

  function handleSelect(suggestion) {
    closeSuggestions();
    setSearchText('');
    selectSuggestion(suggestion);
  }

  function handleMapPress(coordinates) {
    closeSuggestions();
    movePin(coordinates);
  }

  return (
    <>
      <SearchField
        label={searchLabel ?? t('map.picker.search')}
        value={searchText}
        style={styles.search}
        onChangeText={handleChangeText}
        onFocus={() => setIsSearching(true)}
      />
      <View style={styles.body}>
        <View aria-hidden={areSuggestionsShown} style={styles.body}>
          <TileMap
            {...viewportProps}
            markers={pin ? [{ ...pinMarker, coordinates: pin.coordinates }] : []}
            onPress={handleMapPress}
          >
            <MapOverlay
              buttons={
                <>
                  <ZoomButtons {...viewportProps} />
                  <LocateButton isLocating={isLocating} onPress={selectDeviceLocation} />
                </>
              }
            >
              <PickerNotice pin={pin} locateFailure={locateFailure} />
            </MapOverlay>
          </TileMap>
          <ScreenFooter>
            <PinSummary pin={pin} />
            <Button
              label={t('map.picker.confirm')}
              disabled={!pin || !isInRegion(pin.coordinates)}
              onPress={() => onConfirm(toLocation(pin))}
            />
          </ScreenFooter>
        </View>
        {areSuggestionsShown && (
          <PlaceSuggestions
            searchText={searchText}
            onSelect={handleSelect}
            onClose={closeSuggestions}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  body: { flex: 1 },
});
