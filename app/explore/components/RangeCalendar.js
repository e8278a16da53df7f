import { useEffect, useState } from 'react';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import { colors } from '../../common/theme.js';
import { selectRangeDay } from '../utils/dateRange.js';
import CalendarDay, { DateRangeContext } from './CalendarDay.js';
import CalendarHeader from './CalendarHeader.js';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: colors.surface, weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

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
        style={CALENDAR_STYLE}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) => onChange(selectRangeDay(dateRange, dateString))}
      />
    </DateRangeContext>
  );
}
