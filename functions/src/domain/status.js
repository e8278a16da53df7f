import { DAY_MS } from './dates.js';

const LONG_RUNNING_DURATION_MS = 7 * DAY_MS;

/** Returns false for a draft without startAt. */
export function isPast({ startAt, endAt }, now) {
  return Date.parse(endAt ?? startAt) < now.getTime();
}

/** Returns `draft`, `published`, `unpublished` or `past`. A draft stays a draft at any date. */
export function getDisplayStatus(activity, now) {
  return activity.status !== 'draft' && isPast(activity, now) ? 'past' : activity.status;
}

/**
 * Returns true if the interval began before rangeStartMs (00:00 of the first searched day) and
 * lasts over 7 days.
 */
export function isLongRunning({ startMs, endMs }, rangeStartMs) {
  return startMs < rangeStartMs && endMs - startMs > LONG_RUNNING_DURATION_MS;
}
