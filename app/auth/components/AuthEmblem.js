import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ActivityThumbnail from '../../activity/components/ActivityThumbnail.js';
import Bunting from '../../common/components/Bunting.js';
import Icon from '../../common/components/Icon.js';
import Logo from '../../common/components/Logo.js';
import { colors, radii, spacing } from '../../common/theme.js';

const TILE_SIZE = 76;

/** The logo, or the activity that awaits saving, with bunting strung to both screen edges. */
export default function AuthEmblem({ activity }) {
  const { width } = useWindowDimensions();
  const buntingWidth = (width - TILE_SIZE) / 2;

  return (
    <View aria-hidden style={[styles.emblem, { width }]}>
      <View style={styles.bunting}>
        <Bunting width={buntingWidth} />
        <Bunting width={buntingWidth} />
      </View>
      <View>
        <View style={styles.tile}>
          {activity ? (
            <ActivityThumbnail activity={activity} size={TILE_SIZE} />
          ) : (
            <Logo size={52} />
          )}
        </View>
        {activity && (
          <View style={styles.badge}>
            <Icon name="heart" color={colors.pin} />
          </View>
        )}
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  bunting: {
    position: 'absolute',
    top: spacing.lg,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  tile: {
    ...centred,
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.miniMap,
    backgroundColor: colors.surfaceRaised,
  },
  badge: {
    ...centred,
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.sm,
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
