import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import Touchable from '../../../common/components/Touchable.js';
import { colors, radii, spacing } from '../../../common/theme.js';
import useImageSource from '../../hooks/useImageSource.js';
import CategoryArtwork from '../CategoryArtwork.js';
import { OVERLAY_HEADER_HEIGHT } from '../OverlayHeader.js';

const MAX_PHOTO_HEIGHT_RATIO = 0.4;
const HEADER_BUTTON_CLEARANCE = 64;
const ARTWORK_HEIGHT_RATIO = 0.54;

/**
 * The top of the detail: the whole photo over a blur of itself. If it fails, as it can offline, the
 * square thumbnail that the card cached replaces it, and then the category's artwork.
 */
export default function DetailPicture({ activity, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { photo } = activity;
  const { source, onError } = useImageSource([photo?.url, photo?.thumbnailUrl]);

  if (!source) {
    return (
      <View style={{ height: insets.top + width * ARTWORK_HEIGHT_RATIO }}>
        <CategoryArtwork isWide activityId={activity.id} category={activity.category} />
      </View>
    );
  }

  const aspectRatio = source === photo.url ? photo.width / photo.height : 1;
  const size = fitContainer(aspectRatio, {
    width: width - 2 * spacing.lg,
    height: height * MAX_PHOTO_HEIGHT_RATIO,
  });
  const fitsBetweenButtons = size.width <= width - 2 * HEADER_BUTTON_CLEARANCE;
  const paddingTop = insets.top + (fitsBetweenButtons ? spacing.sm : OVERLAY_HEADER_HEIGHT);
  return (
    <View style={[styles.frame, { paddingTop }]}>
      <Image source={photo.thumbnailUrl} blurRadius={40} style={styles.backdrop} />
      <Touchable
        aria-label={t('activity.detail.openPhoto')}
        onPress={() => navigation.navigate('PhotoViewer', { url: source, aspectRatio, title })}
      >
        <Image
          source={source}
          cachePolicy="memory-disk"
          transition={150}
          style={[styles.photo, size]}
          onError={onError}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden', paddingBottom: spacing.lg },
  backdrop: { position: 'absolute', inset: -spacing.xxl, opacity: 0.5 },
  photo: { borderRadius: radii.control, backgroundColor: colors.scrim },
});
