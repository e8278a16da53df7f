import { getOffset, getPointsPerKm } from '@cercavila/app/map/utils/projection.js';
import { RADIUS_STYLE } from '@cercavila/app/map/utils/radiusStyle.js';

export default function PreviewCircle({ circle, viewport }) {
  const { x, y } = getOffset(viewport, circle);
  return (
    <svg aria-hidden style={{ position: 'absolute', overflow: 'visible' }}>
      <circle
        cx={x}
        cy={y}
        r={circle.radiusKm * getPointsPerKm({ lat: circle.lat, zoom: viewport.zoom })}
        fill={RADIUS_STYLE.fillColor}
        stroke={RADIUS_STYLE.strokeColor}
        strokeWidth={RADIUS_STYLE.strokeWidth}
      />
    </svg>
  );
}
