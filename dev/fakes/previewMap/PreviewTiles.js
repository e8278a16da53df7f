import { TILE_POINTS, toPosition } from '@cercavila/app/map/utils/projection.js';
import { getTileFileName } from '@cercavila/app/map/utils/tileSet.js';

import { listViewportTiles } from '../../tiles/listTiles.js';

/** Draws the tiles of the nearest integer zoom around its parent's origin. */
export default function PreviewTiles({ viewport, getTileUrl }) {
  const zoom = Math.round(viewport.zoom);
  const scale = 2 ** (viewport.zoom - zoom);
  const centre = toPosition(viewport, zoom);
  const size = { width: viewport.width / scale, height: viewport.height / scale };
  // Integer edges leave no seam between two tiles.
  const getEdge = (axis, index) => Math.round((index * TILE_POINTS - centre[axis]) * scale);

  return listViewportTiles({ ...viewport, ...size, zoom }).map((tile) => {
    const fileName = getTileFileName(tile);
    const left = getEdge('x', tile.x);
    const top = getEdge('y', tile.y);
    const width = getEdge('x', tile.x + 1) - left;
    const height = getEdge('y', tile.y + 1) - top;
    const style = { position: 'absolute', left, top, width, height };
    return <img key={fileName} src={getTileUrl(fileName)} alt="" draggable={false} style={style} />;
  });
}
