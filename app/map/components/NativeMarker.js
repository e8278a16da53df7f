import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_ANCHOR, MARKER_SIZE } from '../utils/markerLayout.js';
import { fromLatLng, toLatLng } from '../utils/latLng.js';

const ANDROID_ANCHOR = { x: 0.5, y: MARKER_ANCHOR.y / MARKER_SIZE.height };
const IOS_CENTRE_OFFSET = { x: 0, y: MARKER_SIZE.height / 2 - MARKER_ANCHOR.y };

/**
 * Screen readers get a marker's title and not its accessibilityLabel, but a title also opens a
 * callout.
 */
export default function NativeMarker({ marker, hasTitle }) {
  const { coordinates, image, label, zIndex, onPress, onDragEnd } = marker;
  const markerProps = {
    coordinate: toLatLng(coordinates),
    title: hasTitle ? label : undefined,
    zIndex,
    draggable: Boolean(onDragEnd),
    stopPropagation: true,
    onPress: () => onPress?.(),
    onDragEnd: ({ nativeEvent }) => onDragEnd(fromLatLng(nativeEvent.coordinate)),
  };

  if (Platform.OS === 'android') {
    return (
      <Marker {...markerProps} image={image} anchor={ANDROID_ANCHOR} tracksViewChanges={false} />
    );
  }
  // On iOS the `image` prop loads through RCTBridge.currentBridge, which is nil in React Native 0.86.
  return (
    <Marker {...markerProps} centerOffset={IOS_CENTRE_OFFSET}>
      <Image source={image} style={MARKER_SIZE} />
    </Marker>
  );
}
