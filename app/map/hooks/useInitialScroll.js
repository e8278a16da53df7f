import { useRef } from 'react';

/**
 * Returns `listProps` for a FlatList, and `scrollOnce`, which centres its row at `index`. A list in
 * a sheet is locked until the sheet has opened, so initialScrollIndex has no effect there.
 */
export default function useInitialScroll(index) {
  const listRef = useRef(null);
  const isPendingRef = useRef(index > 0);

  function scrollOnce() {
    if (isPendingRef.current) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    isPendingRef.current = false;
  }

  function scrollToEstimate({ averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return { listProps: { ref: listRef, onScrollToIndexFailed: scrollToEstimate }, scrollOnce };
}
