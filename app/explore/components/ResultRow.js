import { StyleSheet, View } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import ActivityCard from '../../activity/components/ActivityCard.js';
import { formatDay } from '../../activity/utils/formatDates.js';
import ListHeading from '../../common/components/ListHeading.js';
import { spacing } from '../../common/theme.js';
import NextPageRow from './NextPageRow.js';

/** Renders one row of buildRows. */
export default function ResultRow({ row, sections, firstDay, onToggleOngoing }) {
  const formatContext = useFormatContext();

  if (row.type === 'dayHeading') return <ListHeading title={formatDay(row.day, formatContext)} />;
  if (row.type === 'ongoingHeading') {
    return (
      <ListHeading
        title={formatContext.t('explore.ongoing', { totalCount: row.totalCount })}
        isExpanded={row.isExpanded}
        onToggle={row.isCollapsible ? onToggleOngoing : undefined}
      />
    );
  }
  return (
    <View style={styles.row}>
      {row.type === 'activity' ? (
        <ActivityCard activity={row.activity} rangeStartDay={firstDay} />
      ) : (
        <NextPageRow section={sections[row.sectionName]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
