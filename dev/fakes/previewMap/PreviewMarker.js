import { MARKER_ANCHOR, MARKER_SIZE } from '@cercavila/app/map/utils/markerLayout.js';
import { getCoordinatesAtOffset, getOffset } from '@cercavila/app/map/utils/projection.js';
import { Asset } from 'expo-asset';

import useDrag from './useDrag.js';

export default function PreviewMarker({ marker, viewport }) {
  const { coordinates, image, label, zIndex, onPress, onDragEnd } = marker;
  const handleDragEnd = (dragOffset) =>
    onDragEnd(getCoordinatesAtOffset({ ...coordinates, zoom: viewport.zoom }, dragOffset));
  const { offset, handlers } = useDrag({ onTap: onPress, onDragEnd: onDragEnd && handleDragEnd });
  const { x, y } = getOffset(viewport, coordinates);

  function handleKeyDown({ key }) {
    if (key === 'Enter') onPress();
  }

  return (
    <img
      // Metro's web build always resolves an image to its 1x file.
      src={Asset.fromModule(image).uri.replace('.png', '@2x.png')}
      alt={label}
      {...(onPress && { role: 'button', tabIndex: -1, onKeyDown: handleKeyDown })}
      draggable={false}
      style={{
        ...MARKER_SIZE,
        position: 'absolute',
        left: Math.round(x + offset.x - MARKER_ANCHOR.x),
        top: Math.round(y + offset.y - MARKER_ANCHOR.y),
        zIndex,
        cursor: 'pointer',
      }}
      {...handlers}
    />
  );
}
