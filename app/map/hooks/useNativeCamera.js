import { useEffect, useRef, useState } from 'react';

import { isSameCamera } from '../utils/camera.js';
import { fromRegion, toRegion } from '../utils/nativeRegion.js';

const ANIMATION_DURATION_MS = 350;
const TOLERANCE = { points: 2, zoom: 0.05 };

/**
 * Keeps the camera of a react-native-maps view at `viewport`. A gesture goes to onCameraChange,
 * and is animated back if the viewport that results differs from it.
 */
export default function useNativeCamera(viewport, onCameraChange) {
  const mapRef = useRef(null);
  const nativeCameraRef = useRef(null);
  const [initialRegion] = useState(() => toRegion(viewport));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const nativeCamera = nativeCameraRef.current;
    if (!isReady || (nativeCamera && isSameCamera(viewport, nativeCamera, TOLERANCE))) return;
    mapRef.current.animateToRegion(toRegion(viewport), nativeCamera ? ANIMATION_DURATION_MS : 0);
    nativeCameraRef.current = viewport;
  }, [isReady, viewport]);

  function handleRegionChangeComplete(region) {
    // Until it has a size and its first viewport, a native map reports regions of its own.
    if (!nativeCameraRef.current || !(region.longitudeDelta > 0)) return;
    nativeCameraRef.current = fromRegion(region, viewport.width);
    onCameraChange(nativeCameraRef.current);
  }

  return {
    mapRef,
    initialRegion,
    isReady,
    handleMapReady: () => setIsReady(true),
    handleRegionChangeComplete,
  };
}
