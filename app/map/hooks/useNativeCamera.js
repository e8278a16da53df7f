import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { isSameCamera, ZOOM_TOLERANCE } from '../utils/camera.js';
import { googleMapsAdapter } from '../utils/googleMapsAdapter.js';
import { mapKitAdapter } from '../utils/mapKitAdapter.js';

const CAMERA_TOLERANCE = { points: 2, zoom: ZOOM_TOLERANCE };

/**
 * Returns the `cameraProps` that keep a react-native-maps view at `viewport`. A gesture goes to
 * onCameraChange when it ends, and is animated back if the viewport that results differs from it.
 */
export default function useNativeCamera(viewport, onCameraChange) {
  const adapter = Platform.OS === 'ios' ? mapKitAdapter : googleMapsAdapter;
  const mapRef = useRef(null);
  const nativeCameraRef = useRef(null);
  const [initialProps] = useState(() => adapter.getInitialProps(viewport));
  const [readyEventCount, setReadyEventCount] = useState(0);

  useEffect(() => {
    if (readyEventCount === 0) return;
    const nativeCamera = nativeCameraRef.current;
    if (nativeCamera && isSameCamera(viewport, nativeCamera, CAMERA_TOLERANCE)) return;
    const moveCamera = nativeCamera ? adapter.animateViewport : adapter.setViewport;
    moveCamera(mapRef.current, viewport);
    nativeCameraRef.current = viewport;
  }, [adapter, readyEventCount, viewport]);

  // When a covered screen returns, Android restores the camera that it saved and is ready again.
  function handleMapReady() {
    nativeCameraRef.current = null;
    setReadyEventCount((count) => count + 1);
  }

  function handleRegionChangeComplete(region) {
    // Until it has a size and its first viewport, a native map reports regions of its own.
    if (!nativeCameraRef.current || !(region.longitudeDelta > 0)) return;
    nativeCameraRef.current = adapter.toCamera(region, viewport.width);
    onCameraChange(nativeCameraRef.current);
  }

  return {
    isReady: readyEventCount > 0,
    cameraProps: {
      ref: mapRef,
      ...initialProps,
      ...adapter.getZoomLimitProps(viewport),
      onMapReady: handleMapReady,
      onRegionChangeComplete: onCameraChange && handleRegionChangeComplete,
    },
  };
}
