import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createClusterIndex } from '../utils/clusters.js';
import { CATEGORY_IMAGES, getClusterImage } from '../utils/markerImages.js';

function toMarker(cluster, t) {
  const { id, lat, lng, town, items } = cluster;
  const [{ category }] = items;
  const count = items.length;
  const content =
    count === 1 ? t(`common.categories.${category}`) : t('map.results.count', { count });
  return {
    id,
    coordinates: { lat, lng },
    image: count === 1 ? CATEGORY_IMAGES[category] : getClusterImage(count),
    label: t('map.results.markerLabel', { content, town }),
    zIndex: 1,
    cluster,
  };
}

/** Returns a MapView marker, with its `cluster`, for each cluster of items around the viewport. */
export default function useClusterMarkers(items, viewport) {
  const { t } = useTranslation();
  const getClusters = useMemo(() => createClusterIndex(items), [items]);
  return useMemo(
    () => getClusters(viewport).map((cluster) => toMarker(cluster, t)),
    [getClusters, viewport, t],
  );
}
