import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { colors } from '../common/theme.js';
import OverlayButton from './components/OverlayButton.js';
import OverlayHeader from './components/OverlayHeader.js';

const MAX_SCALE = 4;

/** A whole photo, with pinch and double-tap zoom. Route params: `{ url, aspectRatio, title }`. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { url, aspectRatio, title } = route.params;
  const size = fitContainer(aspectRatio, useWindowDimensions());

  return (
    <View style={styles.screen}>
      <OverlayHeader>
        <OverlayButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </OverlayHeader>
      <ResumableZoom extendGestures maxScale={MAX_SCALE}>
        <Image
          accessible
          accessibilityLabel={t('activity.photoViewer.photoOf', { title })}
          source={url}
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
