import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../common/theme.js';
import { buildRows } from '../utils/buildRows.js';
import { getWiderRadius } from '../utils/getWiderRadius.js';
import ResultRow from './ResultRow.js';
import WiderRadiusButton from './WiderRadiusButton.js';

// At the top of the list, a new first row or banner scrolls into view.
const MAINTAIN_POSITION = { autoscrollToTopThreshold: spacing.lg };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

export default function ResultRows({ results, sections, firstDay, header, ...listProps }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [isOngoingExpanded, setIsOngoingExpanded] = useState(false);
  const rows = useMemo(
    () => buildRows(results, { firstDay, isOngoingExpanded }),
    [results, firstDay, isOngoingExpanded],
  );
  const widerRadius = getWiderRadius(results);

  // Above other rows, Ongoing pages by its button only, so that those rows can be reached.
  function handleEndReached() {
    const section = sections[rows.at(-1).sectionName];
    if (section && !section.nextPageError) section.loadNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({ item }) => (
        <ResultRow
          row={item}
          sections={sections}
          firstDay={firstDay}
          onToggleOngoing={() => setIsOngoingExpanded(!isOngoingExpanded)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        widerRadius && (
          <WiderRadiusButton widerRadius={widerRadius} variant="secondary" style={styles.footer} />
        )
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { marginTop: spacing.sm },
});
