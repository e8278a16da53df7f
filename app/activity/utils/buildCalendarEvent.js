import {
  addDays,
  getLocalisedText,
  getMadridSchedule,
  joinParts,
  TIME_ZONE,
} from '@cercavila/functions/domain';

import { formatAddress } from './formatAddress.js';

const DEFAULT_DURATION_MS = 60 * 60 * 1000;
const MAX_DAY_COUNT = 7;

/** A calendar reads the days of an all-day event in the device's zone. */
function buildAllDayTiming(firstDay, lastDay) {
  return {
    allDay: true,
    startDate: new Date(`${firstDay}T12:00:00`),
    endDate: new Date(`${lastDay}T12:00:00`),
  };
}

function buildTiming(activity, today) {
  const { firstDay, lastDay, startTime, endTime, isMultiDay } = getMadridSchedule(activity);
  // An exhibition would fill months of the calendar, so the dialog proposes one day for the visit.
  if (lastDay >= addDays(firstDay, MAX_DAY_COUNT)) {
    const visitDay = firstDay > today ? firstDay : today;
    return buildAllDayTiming(visitDay, visitDay);
  }
  if (!startTime) return buildAllDayTiming(firstDay, lastDay);

  const startMs = Date.parse(activity.startAt);
  return {
    allDay: false,
    timeZone: TIME_ZONE,
    startDate: new Date(startMs),
    endDate: new Date(endTime || isMultiDay ? activity.endAt : startMs + DEFAULT_DURATION_MS),
  };
}

/** Returns the event with which expo-calendar fills the system's add-event dialog. */
export function buildCalendarEvent(activity, { language, today, url }) {
  const { title, description } = getLocalisedText(activity, language);
  return {
    title,
    location: formatAddress(activity),
    notes: joinParts([url, description], '\n\n'),
    ...buildTiming(activity, today),
  };
}
