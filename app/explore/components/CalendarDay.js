import { formatLongDay } from '@cercavila/functions/domain';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import AppText from '../../common/components/AppText.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE, radii } from '../../common/theme.js';

const CIRCLE_SIZE = 40;

/** The selected range. Unlike the Calendar's markedDates, it does not grow with the day count. */
export const DateRangeContext = createContext(null);

/** The `dayComponent` of a Calendar. The library's own marks the phone's today, not Madrid's. */
export default function CalendarDay({ date, onPress }) {
  const formatContext = useFormatContext();
  const { dateFrom, dateTo } = useContext(DateRangeContext) ?? {};
  const day = date.dateString;
  const isSelected = day >= dateFrom && day <= dateTo;

  return (
    <Touchable
      aria-label={formatLongDay(day, formatContext)}
      aria-selected={isSelected}
      disabled={day < formatContext.today}
      style={styles.cell}
      onPress={() => onPress(date)}
    >
      {isSelected && (
        <View
          style={[
            styles.band,
            day === dateFrom && styles.bandStart,
            day === dateTo && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          day === formatContext.today && styles.today,
          [dateFrom, dateTo].includes(day) && styles.endpoint,
        ]}
      >
        <AppText maxFontSizeMultiplier={1.3}>{date.day}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.accent,
    opacity: 0.3,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accentText },
  endpoint: { borderColor: colors.accent, backgroundColor: colors.accent },
});
