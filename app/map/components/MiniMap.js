import { StyleSheet, View } from 'react-native';

import Icon from '../../common/components/Icon.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, radii, spacing } from '../../common/theme.js';
import useViewport from '../hooks/useViewport.js';
import { PIN_IMAGE } from '../utils/markerImages.js';
import { overlayStyles } from './overlayStyles.js';
import TileMap from './TileMap.js';

// Wide enough to show the neighbouring towns.
const ZOOM = 11;

/** A static map with a pin. It is one button, named by `label` and marked with `icon`. */
export default function MiniMap({ coordinates, label, icon = 'open-outline', onPress }) {
  const { viewport, onLayout } = useViewport({ ...coordinates, zoom: ZOOM });
  return (
    <Touchable aria-label={label} style={styles.frame} onPress={onPress}>
      <View aria-hidden style={styles.content}>
        <TileMap
          viewport={viewport}
          markers={[{ id: 'pin', coordinates, image: PIN_IMAGE }]}
          onLayout={onLayout}
        >
          <View style={[overlayStyles.surface, styles.badge]}>
            <Icon name={icon} size={18} color={colors.accentText} />
          </View>
        </TileMap>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radii.miniMap,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { flex: 1 },
  badge: { alignSelf: 'flex-end', margin: spacing.md, padding: spacing.sm },
});
