import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import AppText from '../../common/components/AppText.js';
import Button from '../../common/components/Button.js';
import { colors, MIN_TOUCH_SIZE } from '../../common/theme.js';
import { selectRangeDay } from '../utils/dateRange.js';
import CalendarDay, { DateRangeContext } from './CalendarDay.js';
import CalendarHeader from './CalendarHeader.js';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

export default function RangeCalendar({ dateRange, onChange }) {
  const { t, language, today } = useFormatContext();
  const [initialDay] = useState(dateRange?.dateFrom ?? today);

  // The library announces each new month to screen readers in its global locale.
  useEffect(() => {
    const monthNames = t('explore.calendar.monthNames').split(',');
    LocaleConfig.locales[language] = { ...LocaleConfig.locales[''], monthNames };
    LocaleConfig.defaultLocale = language;
  }, [t, language]);

  return (
    <DateRangeContext value={dateRange}>
      <Calendar
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        firstDay={MONDAY}
        initialDate={initialDay}
        style={styles.calendar}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) => onChange(selectRangeDay(dateRange, dateString))}
      />
      <View style={styles.footer}>
        <AppText variant="small" color={colors.muted}>
          {t('explore.calendar.hint')}
        </AppText>
        {dateRange && (
          <Button
            variant="text"
            label={t('explore.filters.clearDates')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </DateRangeContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
