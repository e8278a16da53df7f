import useTiles from '../hooks/useTiles.js';
import MapPlaceholder from './MapPlaceholder.js';
import NativeMap from './NativeMap.js';

/** The MapView of a phone (see TileMap). No native map is mounted until its tiles are on disk. */
export default function NativeMapView(mapViewProps) {
  const { urlTemplate, progress, error, retry } = useTiles();
  if (error || !urlTemplate)
    return <MapPlaceholder progress={progress} error={error} onRetry={retry} />;
  return <NativeMap urlTemplate={urlTemplate} {...mapViewProps} />;
}
