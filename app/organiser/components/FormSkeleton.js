import { StyleSheet } from 'react-native';

import Skeleton from '../../common/components/Skeleton.js';
import SkeletonBlock from '../../common/components/SkeletonBlock.js';
import { CONTROL_HEIGHT, spacing } from '../../common/theme.js';

export default function FormSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, padding: spacing.lg },
});
