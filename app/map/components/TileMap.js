import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import useServices from '../../common/hooks/useServices.js';
import { colors, radii, spacing } from '../../common/theme.js';

/**
 * The `MapView` dependency with the data's attribution. `children` float over it. Every MapView
 * takes these props, the first two from useViewport:
 * @param {object} props
 * @param {{ lat, lng, zoom, width, height }} props.viewport
 * @param {Function} [props.onCameraChange] Receives `{ lat, lng, zoom }`. A static map omits it.
 * @param {{ id, coordinates, image, label?, zIndex?, onPress?, onDragEnd? }[]} props.markers
 * @param {{ lat, lng, radiusKm }} [props.circle]
 * @param {Function} [props.onPress] Receives coordinates, as does a marker's onDragEnd.
 */
export default function TileMap({ onLayout, children, ...mapViewProps }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  return (
    <View style={styles.map} onLayout={onLayout}>
      <MapView {...mapViewProps} />
      <View style={styles.attribution}>
        <AppText color={colors.muted} allowFontScaling={false} style={styles.attributionText}>
          {t('map.attribution')}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  // Google and Apple draw their own logo in the bottom left corner.
  attribution: {
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderTopLeftRadius: radii.sm,
    backgroundColor: colors.background,
  },
  attributionText: { fontSize: 10, lineHeight: 16 },
});
