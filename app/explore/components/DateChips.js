import { DATE_SHORTCUTS } from '@cercavila/functions/domain';
import { StyleSheet, View } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import Chip from '../../common/components/Chip.js';
import { spacing } from '../../common/theme.js';
import { formatDateRange } from '../utils/dateRange.js';

/** The date shortcuts, after a removable chip for the dateRange that overrides them. */
export default function DateChips({ query: { dateRange, dateShortcut }, onChange }) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const dates = dateRange && formatDateRange(dateRange, formatContext);

  return (
    <View role="radiogroup" aria-label={t('explore.filters.dates')} style={styles.group}>
      {dateRange && (
        <Chip
          isSelected
          role="button"
          icon="close"
          label={dates}
          aria-label={t('explore.filters.removeDates', { dates })}
          onPress={() => onChange({ dateRange: null })}
        />
      )}
      {DATE_SHORTCUTS.map((shortcut) => (
        <Chip
          key={shortcut}
          role="radio"
          label={t(`explore.shortcuts.${shortcut}`)}
          isSelected={!dateRange && shortcut === dateShortcut}
          style={styles.shortcut}
          onPress={() => onChange({ dateShortcut: shortcut, dateRange: null })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  shortcut: { flexGrow: 1 },
});
