import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../common/theme.js';
import useImageSource from '../hooks/useImageSource.js';
import CategoryArtwork from './CategoryArtwork.js';

/** A square of the activity's photo, or of its artwork if it has no photo or the photo fails. */
export default function ActivityThumbnail({ activity, size }) {
  const { source, onError } = useImageSource([activity.photo?.thumbnailUrl]);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {source ? (
        <Image
          source={source}
          recyclingKey={source}
          cachePolicy="memory-disk"
          style={styles.photo}
          onError={onError}
        />
      ) : (
        <CategoryArtwork activityId={activity.id} category={activity.category} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
  photo: { flex: 1 },
});
