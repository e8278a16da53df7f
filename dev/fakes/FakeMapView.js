import { Pressable, View } from 'react-native';

/** The MapView of tests. dev/testing/mapActions.js reads its props and fires its events. */
export default function FakeMapView({ markers, onPress, ...mapProps }) {
  return (
    <View testID="map" onMapPress={onPress} {...mapProps}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          coordinates={marker.coordinates}
          onPress={marker.onPress}
          onDragEnd={marker.onDragEnd}
        />
      ))}
    </View>
  );
}
