import { findNearestPlace } from '@cercavila/functions/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../common/theme.js';
import useClusterMarkers from '../hooks/useClusterMarkers.js';
import useSearchMarkers from '../hooks/useSearchMarkers.js';
import useViewport from '../hooks/useViewport.js';
import { createViewport, getSearchArea, isSameCamera } from '../utils/camera.js';
import { ORIGIN_IMAGE } from '../utils/markerImages.js';
import CategoryChips from './CategoryChips.js';
import ClusterSheet from './ClusterSheet.js';
import MapOverlay from './MapOverlay.js';
import ResultsNotice from './ResultsNotice.js';
import TileMap from './TileMap.js';
import ZoomButtons from './ZoomButtons.js';

// A smaller move does not offer a new search.
const MOVE_TOLERANCE = { points: 32, zoom: 0.3 };

/**
 * The matches of a search on a map.
 * @param {object} props
 * @param {object} props.searchFilters The body of searchMarkers.
 * @param {object[]} [props.cachedActivities] Saved results of the same search, shown offline.
 * @param {Function} props.onSearchArea Receives `{ lat, lng, label, radiusKm }`.
 */
export default function ResultsMap({
  searchFilters,
  cachedActivities,
  onCategoriesChange,
  onSearchArea,
}) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const origin = { lat: searchFilters.originLat, lng: searchFilters.originLng };
  const searchedArea = { ...origin, radiusKm: searchFilters.radiusKm };
  const viewportProps = useViewport(searchedArea);
  const { viewport, onCameraChange: moveCamera } = viewportProps;
  const results = useSearchMarkers(searchFilters, cachedActivities);
  const clusterMarkers = useClusterMarkers(results.items, viewport);
  const [selection, setSelection] = useState(null);
  const hasMoved = !isSameCamera(viewport, createViewport(searchedArea, viewport), MOVE_TOLERANCE);

  function handleClusterPress({ lat, lng, town, items, expansionZoom }) {
    Keyboard.dismiss();
    if (expansionZoom === null) setSelection({ town, items, isCached: results.isCached });
    else moveCamera({ lat, lng, zoom: expansionZoom });
  }

  function handleSearchArea() {
    const area = getSearchArea(viewport);
    moveCamera(area);
    onSearchArea({ ...area, label: findNearestPlace(area).town });
  }

  const markers = [
    { id: 'origin', coordinates: origin, image: ORIGIN_IMAGE, label: t('map.results.origin') },
    ...clusterMarkers.map(({ cluster, ...marker }) => ({
      ...marker,
      onPress: () => handleClusterPress(cluster),
    })),
  ];

  return (
    <>
      <View aria-hidden={selection !== null} style={styles.map}>
        <TileMap
          {...viewportProps}
          markers={markers}
          circle={searchedArea}
          onPress={() => Keyboard.dismiss()}
        >
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.chipBar}
            contentContainerStyle={styles.chips}
          >
            <CategoryChips categories={searchFilters.categories} onChange={onCategoriesChange} />
          </ScrollView>
          <MapOverlay buttons={<ZoomButtons {...viewportProps} />}>
            <ResultsNotice results={results} hasMoved={hasMoved} onSearchArea={handleSearchArea} />
          </MapOverlay>
        </TileMap>
      </View>
      {/* The sheet remounts when the screen regains the focus, to scroll to openedIndex. */}
      {selection && isFocused && (
        <ClusterSheet
          selection={selection}
          searchFilters={searchFilters}
          onOpenActivity={(openedIndex) => setSelection({ ...selection, openedIndex })}
          onDismiss={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  chipBar: { flexGrow: 0, flexShrink: 0, backgroundColor: `${colors.background}CC` },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
