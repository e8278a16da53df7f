import { StyleSheet, View } from 'react-native';
import MapView, { Circle, UrlTile } from 'react-native-maps';

import useIsScreenReaderEnabled from '../hooks/useIsScreenReaderEnabled.js';
import useNativeCamera from '../hooks/useNativeCamera.js';
import { fromLatLng, toLatLng } from '../utils/latLng.js';
import { RADIUS_STYLE } from '../utils/radiusStyle.js';
import { MAX_ZOOM, TILE_PIXELS } from '../utils/tileSet.js';
import MapPlaceholder from './MapPlaceholder.js';
import NativeMarker from './NativeMarker.js';

/**
 * Draws the props of a MapView (see TileMap) with react-native-maps, on the tiles at urlTemplate.
 */
export default function NativeMap({
  urlTemplate,
  viewport,
  markers,
  circle,
  onCameraChange,
  onPress,
}) {
  const { cameraProps, isReady } = useNativeCamera(viewport, onCameraChange);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isInteractive = Boolean(onCameraChange);

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}>
      <MapView
        {...cameraProps}
        userInterfaceStyle="dark"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
      >
        <UrlTile
          urlTemplate={urlTemplate}
          tileSize={TILE_PIXELS}
          maximumNativeZ={MAX_ZOOM}
          shouldReplaceMapContent
          zIndex={-1}
        />
        {circle && (
          <Circle
            center={toLatLng(circle)}
            radius={circle.radiusKm * 1000}
            zIndex={1}
            {...RADIUS_STYLE}
          />
        )}
        {markers.map((marker) => (
          <NativeMarker key={marker.id} marker={marker} hasTitle={isScreenReaderEnabled} />
        ))}
      </MapView>
      {/* The library mounts UrlTile only after onMapReady, so the base map is covered until then. */}
      {!isReady && <MapPlaceholder />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android's map consumes every touch, also with its gestures disabled.
  static: { pointerEvents: 'none' },
});
