import MapPlaceholder from '@cercavila/app/map/components/MapPlaceholder.js';
import { getCoordinatesAtOffset } from '@cercavila/app/map/utils/projection.js';

import PreviewCircle from './previewMap/PreviewCircle.js';
import PreviewMarker from './previewMap/PreviewMarker.js';
import PreviewTiles from './previewMap/PreviewTiles.js';
import useDrag from './previewMap/useDrag.js';
import usePreviewTiles from './previewMap/usePreviewTiles.js';

const WHEEL_PIXELS_PER_ZOOM = 300;
const MAP_STYLE = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  // A browser scrolls an ancestor with hidden overflow to reveal an element.
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
};
const CENTRE_STYLE = { position: 'absolute', left: '50%', top: '50%' };

/** The MapView of the browser preview: the bundled tiles and marker images as DOM elements. */
export default function PreviewMapView({ viewport, markers, circle, onCameraChange, onPress }) {
  const { data: getTileUrl, error, refetch } = usePreviewTiles();
  const panViewport = ({ x, y }) => ({
    ...viewport,
    ...getCoordinatesAtOffset(viewport, { x: -x, y: -y }),
  });

  function handleTap({ currentTarget, clientX, clientY }) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPress?.(
      getCoordinatesAtOffset(viewport, {
        x: clientX - left - width / 2,
        y: clientY - top - height / 2,
      }),
    );
  }

  function handleWheel({ deltaY }) {
    onCameraChange({ ...viewport, zoom: viewport.zoom - deltaY / WHEEL_PIXELS_PER_ZOOM });
  }

  const { offset, handlers } = useDrag({
    onTap: handleTap,
    onDragEnd: (dragOffset) => onCameraChange(panViewport(dragOffset)),
  });
  if (!getTileUrl) return <MapPlaceholder progress={0} error={error} onRetry={() => refetch()} />;

  const shownViewport = panViewport(offset);
  return (
    <div
      data-testid="map"
      style={MAP_STYLE}
      {...(onCameraChange && { ...handlers, onWheel: handleWheel })}
    >
      <div style={CENTRE_STYLE}>
        <PreviewTiles viewport={shownViewport} getTileUrl={getTileUrl} />
        {circle && <PreviewCircle circle={circle} viewport={shownViewport} />}
        {markers.map((marker) => (
          <PreviewMarker key={marker.id} marker={marker} viewport={shownViewport} />
        ))}
      </div>
    </div>
  );
}
