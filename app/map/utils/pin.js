// A pin is `{ coordinates, place, suggestion?, isApproximate, isMoved?, isDeviceLocation? }`. The
// map has no streets, so the pin of a street address is approximate even after the user moves it.
import { findNearestPlace } from '@cercavila/functions/domain';

import { findPinPlace } from './findPinPlace.js';

const EXACT_KINDS = ['venue', 'coordinates'];

function createPin({ lat, lng }, suggestion) {
  const coordinates = { lat, lng };
  const place = findPinPlace(coordinates, suggestion);
  return { coordinates, place, suggestion, isApproximate: false };
}

/** Returns the pin of a saved location, whose addressText can be empty. */
export function createInitialPin({ coordinates, addressText, isApproximate }) {
  if (!addressText) return { ...createPin(coordinates), isApproximate };
  const { town } = findNearestPlace(coordinates);
  const kind = isApproximate ? 'address' : 'venue';
  const suggestion = { ...coordinates, label: addressText, town, kind, detail: town };
  return { ...createPin(coordinates, suggestion), isApproximate };
}

/** Pasted coordinates locate the address of previousPin, if they are near it. */
export function createSuggestionPin(suggestion, previousPin) {
  if (suggestion.kind === 'coordinates') {
    const addressPin = createPin(suggestion, previousPin?.suggestion);
    if (addressPin.place.kind === 'address') return addressPin;
  }
  const isApproximate = !EXACT_KINDS.includes(suggestion.kind);
  return { ...createPin(suggestion, suggestion), isApproximate };
}

export function createMovedPin(coordinates, previousPin) {
  const pin = createPin(coordinates, previousPin?.suggestion);
  return { ...pin, isApproximate: pin.place.kind === 'address', isMoved: true };
}

export function createDevicePin(coordinates, previousPin) {
  return { ...createPin(coordinates, previousPin?.suggestion), isDeviceLocation: true };
}
