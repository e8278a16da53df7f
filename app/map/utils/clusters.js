import { findNearestPlace } from '@cercavila/functions/domain';
import Supercluster from 'supercluster';

import { getCoordinatesAtOffset, TILE_POINTS } from './projection.js';
import { getMaxZoom, MAX_ZOOM, MIN_ZOOM } from './tileSet.js';

// Halfway between two zooms, this shrinks to about the width of a marker.
const CLUSTER_RADIUS_POINTS = 50;
// Two levels spread a cluster over about the width of a phone.
const ZOOM_STEP = 2;
// A short pan finds its markers already drawn.
const OFFSCREEN_MARGIN_POINTS = 120;

function toFeature({ lat, lng }, itemIndex) {
  return {
    type: 'Feature',
    properties: { itemIndex },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

function getBoundingBox(viewport) {
  const x = viewport.width / 2 + OFFSCREEN_MARGIN_POINTS;
  const y = viewport.height / 2 + OFFSCREEN_MARGIN_POINTS;
  const southWest = getCoordinatesAtOffset(viewport, { x: -x, y });
  const northEast = getCoordinatesAtOffset(viewport, { x, y: -y });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/**
 * Returns `getClusters(viewport)`. A cluster is `{ id, lat, lng, town, items, expansionZoom }`: one
 * or more items in their original order, and a permitted zoom that splits them, or null.
 * @param {{ id: string, lat: number, lng: number }[]} items
 */
export function createClusterIndex(items) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_POINTS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(items.map(toFeature));
  const clusterByKey = new Map();

  function getExpansionZoom(clusterId, coordinates, zoom) {
    const splitZoom = index.getClusterExpansionZoom(clusterId);
    const maxZoom = getMaxZoom(coordinates);
    return splitZoom > maxZoom ? null : Math.min(Math.max(splitZoom, zoom + ZOOM_STEP), maxZoom);
  }

  function toCluster(feature, zoom) {
    const [lng, lat] = feature.geometry.coordinates;
    const isCluster = feature.properties.cluster;
    const clusterItems = (isCluster ? index.getLeaves(feature.id, Infinity) : [feature])
      .map(({ properties }) => properties.itemIndex)
      .sort((first, second) => first - second)
      .map((itemIndex) => items[itemIndex]);
    return {
      id: `${clusterItems[0].id}+${clusterItems.length}`,
      lat,
      lng,
      town: findNearestPlace({ lat, lng }).town,
      items: clusterItems,
      expansionZoom: isCluster ? getExpansionZoom(feature.id, { lat, lng }, zoom) : null,
    };
  }

  function getCluster(feature, zoom) {
    const key = `${zoom} ${feature.id} ${feature.properties.itemIndex}`;
    if (!clusterByKey.has(key)) clusterByKey.set(key, toCluster(feature, zoom));
    return clusterByKey.get(key);
  }

  return function getClusters(viewport) {
    const zoom = Math.round(viewport.zoom);
    return index
      .getClusters(getBoundingBox(viewport), zoom)
      .map((feature) => getCluster(feature, zoom));
  };
}
