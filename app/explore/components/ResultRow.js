import { StyleSheet, View } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import ActivityCard from '../../activity/components/ActivityCard.js';
import { formatDay } from '../../activity/utils/formatDates.js';
import AppText from '../../common/components/AppText.js';
import ListHeading from '../../common/components/ListHeading.js';
import { colors, spacing } from '../../common/theme.js';
import NextPageRow from './NextPageRow.js';
import OngoingToggle from './OngoingToggle.js';

/** Renders one row of buildRows. */
export default function ResultRow({ row, sections, firstDay, onToggleOngoing }) {
  const formatContext = useFormatContext();
  const getOngoingTitle = () => formatContext.t('explore.ongoing', { totalCount: row.totalCount });

  switch (row.type) {
    case 'dayHeading':
      return <ListHeading title={formatDay(row.day, formatContext)} />;
    case 'ongoingHeading':
      return <ListHeading title={getOngoingTitle()} />;
    case 'ongoingToggle':
      return (
        <OngoingToggle
          title={getOngoingTitle()}
          previewActivities={row.previewActivities}
          isExpanded={row.isExpanded}
          onToggle={onToggleOngoing}
        />
      );
    case 'nextPage':
      return <NextPageRow section={sections[row.sectionName]} />;
    case 'uncachedNote':
      return (
        <AppText variant="small" color={colors.muted} style={styles.note}>
          {formatContext.t('explore.cache.uncached', { uncachedCount: row.uncachedCount })}
        </AppText>
      );
    default:
      return (
        <View style={styles.cardRow}>
          <ActivityCard activity={row.activity} rangeStartDay={firstDay} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  cardRow: { paddingBottom: spacing.sm },
  note: { paddingVertical: spacing.md, textAlign: 'center' },
});
