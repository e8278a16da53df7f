import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { createViewport } from '../utils/camera.js';

/**
 * Returns the `{ viewport, onCameraChange, onLayout }` props of a TileMap. The viewport shows
 * `target`, a camera or an area, until onCameraChange moves it, and again when target changes.
 */
export default function useViewport(target) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);
  const targetKey = JSON.stringify(target);
  const [request, setRequest] = useState({ targetKey, camera: target });
  if (request.targetKey !== targetKey) setRequest({ targetKey, camera: target });

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen can have no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return {
    viewport: useMemo(() => createViewport(request.camera, size), [request.camera, size]),
    onCameraChange: (camera) => setRequest((previous) => ({ ...previous, camera })),
    onLayout: handleLayout,
  };
}
