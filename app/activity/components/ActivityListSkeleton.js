import { StyleSheet, View } from 'react-native';

import Card from '../../common/components/Card.js';
import Skeleton from '../../common/components/Skeleton.js';
import SkeletonBlock from '../../common/components/SkeletonBlock.js';
import { radii, spacing } from '../../common/theme.js';
import useCardLayout from '../hooks/useCardLayout.js';
import { cardStyles } from './cardStyles.js';

/** The loading state of a list of ActivityCards. Like them, it has no outer margin. */
export default function ActivityListSkeleton({ rowCount = 5, style }) {
  const { thumbnailSize } = useCardLayout();
  return (
    <Skeleton style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={cardStyles.row}>
          <SkeletonBlock
            width={thumbnailSize}
            height={thumbnailSize}
            borderRadius={radii.control}
          />
          <View style={[cardStyles.texts, styles.lines]}>
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock width="25%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.sm, overflow: 'hidden' },
  lines: { gap: spacing.sm },
});
