import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActivityCard from '../../activity/components/ActivityCard.js';
import useOpenActivity from '../../activity/hooks/useOpenActivity.js';
import Sheet from '../../common/components/Sheet.js';
import { spacing } from '../../common/theme.js';
import useClusterActivities from '../hooks/useClusterActivities.js';
import useInitialScroll from '../hooks/useInitialScroll.js';
import ClusterListFooter from './ClusterListFooter.js';
import ClusterListHeader from './ClusterListHeader.js';

const MAX_HEIGHT_FRACTION = 0.72;
const INITIAL_ROW_COUNT = 12;

/**
 * Lists the activities of the tapped marker.
 * @param {object} props
 * @param {{ town, items, isCached, openedIndex? }} props.selection The list opens at openedIndex.
 * @param {Function} props.onOpenActivity Receives the index of the activity.
 */
export default function ClusterSheet({ selection, searchFilters, onOpenActivity, onDismiss }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const openActivity = useOpenActivity();
  const list = useClusterActivities(selection, searchFilters);
  const itemCount = selection.items.length;
  const { openedIndex = 0 } = selection;
  const { listProps, scrollOnce } = useInitialScroll(openedIndex);

  function renderActivity({ item, index }) {
    function handlePress() {
      onOpenActivity(index);
      openActivity(item);
    }
    return (
      <ActivityCard activity={item} rangeStartDay={searchFilters.dateFrom} onPress={handlePress} />
    );
  }

  return (
    <Sheet
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      onChange={scrollOnce}
      onDismiss={onDismiss}
    >
      <BottomSheetFlatList
        {...listProps}
        data={list.activities}
        initialNumToRender={openedIndex + INITIAL_ROW_COUNT}
        renderItem={renderActivity}
        ListHeaderComponent={
          <ClusterListHeader town={selection.town} itemCount={itemCount} onClose={onDismiss} />
        }
        ListFooterComponent={<ClusterListFooter list={list} itemCount={itemCount} />}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
        onEndReached={list.hasNextPage && !list.error ? list.loadNextPage : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
