import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';

import { colors } from '../../../common/theme.js';
import OverlayButton from '../OverlayButton.js';
import OverlayHeader from '../OverlayHeader.js';

const FADE_OFFSETS = [40, 120];

/** A scroll view under a header of Back and `headerAction`, which turns opaque on scrolling. */
export default function DetailScrollView({ headerAction, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.value, FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <>
      <OverlayHeader>
        <Animated.View style={[styles.headerBackground, fadeStyle]} />
        <OverlayButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {headerAction}
      </OverlayHeader>
      <Animated.ScrollView ref={scrollViewRef} indicatorStyle="white">
        {children}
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
});
