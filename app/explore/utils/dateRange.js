import { formatShortDay } from '@cercavila/functions/domain';

/** Returns the range after a press on `day`: a later day extends a one-day range; any other starts one. */
export function selectRangeDay(dateRange, day) {
  const isExtensible = dateRange !== null && dateRange.dateFrom === dateRange.dateTo;
  const dateFrom = isExtensible && day > dateRange.dateFrom ? dateRange.dateFrom : day;
  return { dateFrom, dateTo: day };
}

/** Returns "14 Mar" or "14 Mar – 2 Apr". */
export function formatDateRange({ dateFrom, dateTo }, formatContext) {
  const days = dateFrom === dateTo ? [dateFrom] : [dateFrom, dateTo];
  return days.map((day) => formatShortDay(day, formatContext)).join(' – ');
}
