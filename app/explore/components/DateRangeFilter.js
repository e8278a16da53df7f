import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import ListRow from '../../common/components/ListRow.js';
import Section from '../../common/components/Section.js';
import { colors, radii } from '../../common/theme.js';
import { formatDateRange } from '../utils/dateRange.js';
import RangeCalendar from './RangeCalendar.js';

/** Shows the range, or else the dateShortcut that applies, and expands to a calendar. */
export default function DateRangeFilter({ control, dateShortcut, onCalendarShown }) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const { value: dateRange, onChange } = useController({ control, name: 'dateRange' }).field;
  const [isExpanded, setIsExpanded] = useState(false);
  const wasExpandedRef = useRef(false);
  const shortcutName = t(
    dateShortcut === 'any' ? 'explore.filters.anyDate' : `explore.shortcuts.${dateShortcut}`,
  );

  // A later layout must not scroll the calendar between the two presses of a range.
  function handleLayout({ nativeEvent }) {
    if (isExpanded && !wasExpandedRef.current) onCalendarShown(nativeEvent.layout);
    wasExpandedRef.current = isExpanded;
  }

  return (
    <Section title={t('explore.filters.dates')} onLayout={handleLayout}>
      <View style={styles.toggle}>
        <ListRow
          aria-expanded={isExpanded}
          icon="calendar-outline"
          label={dateRange ? formatDateRange(dateRange, formatContext) : shortcutName}
          detail={!isExpanded && t('explore.filters.chooseDates')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <RangeCalendar dateRange={dateRange} onChange={onChange} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
});
