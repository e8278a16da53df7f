import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../common/components/AppText.js';
import { colors, spacing } from '../../../common/theme.js';
import OverlayButton from '../OverlayButton.js';
import OverlayHeader, { OVERLAY_HEADER_HEIGHT } from '../OverlayHeader.js';

const FADE_DISTANCE = 48;

/** Returns a style that is transparent until scrollOffset nears endOffset. */
function useFadeInStyle(scrollOffset, endOffset) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.value,
      [endOffset - FADE_DISTANCE, endOffset],
      [0, 1],
      'clamp',
    ),
  }));
}

/** Scrolls `picture` and `children` under a header that takes the title once they pass beneath it. */
export default function DetailScrollView({ title, picture, headerAction, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const headerHeight = useSafeAreaInsets().top + OVERLAY_HEADER_HEIGHT;
  const [pictureHeight, setPictureHeight] = useState(0);
  const pictureEndOffset = Math.max(FADE_DISTANCE, pictureHeight - headerHeight);
  const scrollViewRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const backgroundStyle = useFadeInStyle(scrollOffset, pictureEndOffset);
  const titleStyle = useFadeInStyle(scrollOffset, pictureEndOffset + spacing.xl + FADE_DISTANCE);

  return (
    <>
      <OverlayHeader>
        <Animated.View style={[styles.headerBackground, backgroundStyle]} />
        <OverlayButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Animated.View aria-hidden style={[styles.headerTitle, titleStyle]}>
          <AppText variant="cardTitle" numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
        {headerAction}
      </OverlayHeader>
      <Animated.ScrollView ref={scrollViewRef} indicatorStyle="white">
        <View onLayout={({ nativeEvent }) => setPictureHeight(nativeEvent.layout.height)}>
          {picture}
        </View>
        <View style={styles.body}>{children}</View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  headerBackground: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  headerTitle: { flex: 1, paddingHorizontal: spacing.md, pointerEvents: 'none' },
  body: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
