import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { colors } from '../common/theme.js';
import OverlayButton from './components/OverlayButton.js';
import OverlayHeader from './components/OverlayHeader.js';

const MAX_SCALE = 4;

/** Shows a photo whole, with pinch and double-tap zoom. Route params: `{ photo, title }`. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { photo, title } = route.params;
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());

  return (
    <View style={styles.screen}>
      <OverlayHeader>
        <OverlayButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </OverlayHeader>
      <ResumableZoom extendGestures maxScale={MAX_SCALE}>
        <Image
          accessible
          accessibilityLabel={t('activity.photoViewer.photoOf', { title })}
          source={photo.url}
          cachePolicy="memory-disk"
          allowDownscaling={false}
          style={size}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
