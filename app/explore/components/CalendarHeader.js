import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import IconButton from '../../common/components/IconButton.js';
import useToday from '../../common/hooks/useToday.js';
import { colors, spacing } from '../../common/theme.js';

/** The `customHeader` of a Calendar whose weeks start on Monday. `month` is an XDate. */
export default function CalendarHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const today = useToday();
  const monthName = t('explore.calendar.monthNames').split(',')[month.getMonth()];
  const title = `${monthName} ${month.getFullYear()}`;
  const weekdayNames = t('explore.calendar.weekdayNames').split(',');

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('explore.calendar.previousMonth')}
          disabled={month.toString('yyyy-MM') <= today.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="cardTitle" style={styles.cell}>
          {title}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('explore.calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="caption"
            color={colors.muted}
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1, textAlign: 'center' },
});
