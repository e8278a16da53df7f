// Conversions between coordinates and the LatLng of react-native-maps.

export function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}
