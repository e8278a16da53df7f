// The `context` of each function is `{ language, today, t }`, as useFormatContext returns it.
import {
  addDays,
  formatDayInPhrase,
  formatLongDay,
  formatMediumDay,
  formatShortDay,
  getMadridSchedule,
  joinParts,
} from '@cercavila/functions/domain';

// Catalan elides the article before these days of the month: "fins a l’11", "fins al 12".
const ELIDED_DAY_PATTERN = /-(01|11)$/;
const DAYS_PER_WEEK = 7;

function formatRelativeDay(day, { today, t }) {
  if (day === today) return t('activity.dates.today');
  return day === addDays(today, 1) ? t('activity.dates.tomorrow') : null;
}

function formatTimeRange({ startTime, endTime }, { t }) {
  if (startTime) return joinParts([startTime, endTime], '–');
  return endTime && t('activity.dates.untilTime', { time: endTime });
}

function formatLastDay(lastDay, context) {
  if (lastDay === context.today) return context.t('activity.dates.endsToday');
  const key = ELIDED_DAY_PATTERN.test(lastDay) ? 'untilElidedDay' : 'untilDay';
  return context.t(`activity.dates.${key}`, { day: formatDayInPhrase(lastDay, context) });
}

function formatDayRange({ firstDay, lastDay }, context) {
  // The weekdays of a short run show whether it falls on a weekend.
  const isShortRun = lastDay < addDays(firstDay, DAYS_PER_WEEK);
  const formatRangeDay = isShortRun ? formatMediumDay : formatShortDay;
  return `${formatRangeDay(firstDay, context)} – ${formatRangeDay(lastDay, context)}`;
}

/** Returns "Today", "Tomorrow" or "Saturday 16 January". */
export function formatDay(day, context) {
  return formatRelativeDay(day, context) ?? formatLongDay(day, context);
}

/**
 * Returns the one line of a card: "Today · 18:00", "Sat 16 Jan", "16 Jan – 30 Sep" or, for an
 * activity that began before `context.rangeStartDay` (today by default), "Until 30 Sep".
 */
export function formatSchedule(activity, context) {
  if (!activity.startAt) return context.t('activity.dates.none');

  const schedule = getMadridSchedule(activity);
  const { firstDay, lastDay } = schedule;
  const rangeStartDay = context.rangeStartDay ?? context.today;
  const isOngoing = firstDay < rangeStartDay && lastDay >= rangeStartDay;

  if (!schedule.isMultiDay) {
    return joinParts([
      formatRelativeDay(firstDay, context) ?? formatMediumDay(firstDay, context),
      isOngoing ? formatTimeRange(schedule, context) : schedule.startTime,
    ]);
  }
  return isOngoing ? formatLastDay(lastDay, context) : formatDayRange(schedule, context);
}

/** Returns the `{ headline, detail }` of the detail screen, which name the start and the end. */
export function formatFullSchedule(activity, context) {
  const { t } = context;
  if (!activity.startAt) return { headline: t('activity.dates.none'), detail: '' };

  const schedule = getMadridSchedule(activity);
  const { firstDay, lastDay, startTime, endTime } = schedule;
  if (!schedule.isMultiDay) {
    return {
      headline: formatLongDay(firstDay, context),
      detail: joinParts([formatRelativeDay(firstDay, context), formatTimeRange(schedule, context)]),
    };
  }
  const dayOptions = { ...context, isMidSentence: true };
  return {
    headline: formatSchedule(activity, context),
    detail: t('activity.dates.startAndEnd', {
      start: joinParts([formatLongDay(firstDay, dayOptions), startTime]),
      end: joinParts([formatLongDay(lastDay, dayOptions), endTime?.replace('00:00', '24:00')]),
    }),
  };
}
