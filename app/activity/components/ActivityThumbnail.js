import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../common/theme.js';
import CategoryArtwork from './CategoryArtwork.js';

/** A square of the activity's photo, or of its artwork if it has no photo or the photo fails. */
export default function ActivityThumbnail({ activity, size }) {
  // The state is a URL and not a flag, because FlashList reuses it for another activity.
  const [failedUrl, setFailedUrl] = useState(null);
  const url = activity.photo?.thumbnailUrl;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          style={styles.photo}
          onError={() => setFailedUrl(url)}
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
