import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { locateDevice } from '../services/locateDevice.js';
import {
  createDevicePin,
  createInitialPin,
  createMovedPin,
  createSuggestionPin,
} from '../utils/pin.js';
import { MAX_ZOOM } from '../utils/tileSet.js';
import useViewport from './useViewport.js';

const CATALONIA_AREA = { lat: 41.7, lng: 1.74, radiusKm: 130 };
const TOWN_ZOOM = 11;
const OVERVIEW_ZOOM = 9;

function getInitialTarget({ coordinates, addressText }) {
  if (!coordinates) return CATALONIA_AREA;
  return { ...coordinates, zoom: addressText ? MAX_ZOOM : OVERVIEW_ZOOM };
}

/**
 * Holds the picker's `pin` (see utils/pin.js), or null, and the `viewportProps` of its map.
 * @param {{ coordinates: object | null, addressText: string, isApproximate: boolean }} initialLocation
 */
export default function usePin(initialLocation) {
  const { location } = useServices();
  const [pin, setPin] = useState(() =>
    initialLocation.coordinates ? createInitialPin(initialLocation) : null,
  );
  const [initialTarget] = useState(() => getInitialTarget(initialLocation));
  const viewportProps = useViewport(initialTarget);
  // A reset drops the result of a pending request, so a late position never moves a newer pin.
  const locateMutation = useMutation({ mutationFn: () => locateDevice(location) });

  function showPin(nextPin) {
    const zoom = nextPin.place.kind === 'municipality' ? TOWN_ZOOM : MAX_ZOOM;
    setPin(nextPin);
    viewportProps.onCameraChange({ ...nextPin.coordinates, zoom });
  }

  function movePin(coordinates) {
    locateMutation.reset();
    setPin(createMovedPin(coordinates, pin));
  }

  function selectSuggestion(suggestion) {
    locateMutation.reset();
    showPin(createSuggestionPin(suggestion, pin));
  }

  function handleLocateResult({ coordinates }) {
    if (coordinates) showPin(createDevicePin(coordinates, pin));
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
