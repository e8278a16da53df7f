import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Wraps the SkeletonBlocks of a loading state: pulses them and names them for screen readers. */
export default function Skeleton({ style, children }) {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, PULSE]}
    >
      {children}
    </Animated.View>
  );
}
