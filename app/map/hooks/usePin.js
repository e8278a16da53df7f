import { findNearestPlace } from '@cercavila/functions/domain';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { locateDevice } from '../services/locateDevice.js';
import { findPinPlace } from '../utils/findPinPlace.js';
import { MAX_ZOOM } from '../utils/tileSet.js';
import useViewport from './useViewport.js';

const CATALONIA_AREA = { lat: 41.7, lng: 1.74, radiusKm: 130 };
const TOWN_ZOOM = 11;
const OVERVIEW_ZOOM = 9;

function getInitialState({ initialCoordinates: coordinates, initialSearchText }) {
  if (!coordinates) return { selection: null, target: CATALONIA_AREA };
  if (!initialSearchText)
    return { selection: { coordinates }, target: { ...coordinates, zoom: OVERVIEW_ZOOM } };
  const { town } = findNearestPlace(coordinates);
  const suggestion = {
    ...coordinates,
    label: initialSearchText,
    town,
    kind: 'address',
    detail: town,
  };
  return { selection: { coordinates, suggestion }, target: { ...coordinates, zoom: MAX_ZOOM } };
}

/**
 * Holds the picker's `pin`, null or `{ coordinates, place, isDeviceLocation, isApproximate, isMoved }`,
 * and the `viewportProps` of the map that follows it.
 */
export default function usePin(initialValues) {
  const { location } = useServices();
  const [initialState] = useState(() => getInitialState(initialValues));
  const [selection, setSelection] = useState(initialState.selection);
  const viewportProps = useViewport(initialState.target);
  // A reset drops the result of a pending request, so a late position never moves a newer pin.
  const locateMutation = useMutation({ mutationFn: () => locateDevice(location) });

  const pin = useMemo(
    () =>
      selection && {
        ...selection,
        place: findPinPlace(selection.coordinates, selection.suggestion),
      },
    [selection],
  );

  function movePin(coordinates) {
    locateMutation.reset();
    setSelection({ coordinates, suggestion: selection?.suggestion, isMoved: true });
  }

  function selectSuggestion(suggestion) {
    const { lat, lng, kind } = suggestion;
    locateMutation.reset();
    setSelection({ coordinates: { lat, lng }, suggestion, isApproximate: kind === 'address' });
    viewportProps.onCameraChange({
      lat,
      lng,
      zoom: kind === 'municipality' ? TOWN_ZOOM : MAX_ZOOM,
    });
  }

  function handleLocateResult({ coordinates }) {
    if (!coordinates) return;
    setSelection((previous) => ({
      coordinates,
      suggestion: previous?.suggestion,
      isDeviceLocation: true,
    }));
    viewportProps.onCameraChange({ ...coordinates, zoom: TOWN_ZOOM });
  }

  return {
    pin,
    viewportProps,
    movePin,
    selectSuggestion,
    selectDeviceLocation: () => locateMutation.mutate(undefined, { onSuccess: handleLocateResult }),
    isLocating: locateMutation.isPending,
    locateFailure: locateMutation.isError ? 'disabled' : locateMutation.data?.failure,
  };
}
