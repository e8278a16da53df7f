import { DAY_MS } from './dates.js';
import { isInRegion } from './distance.js';
import { LIMITS } from './limits.js';

const YEAR_MS = 365.25 * DAY_MS;

export function exceedsMaxYearsAhead(instant, now) {
  return Date.parse(instant) - now.getTime() > LIMITS.maxYearsAhead * YEAR_MS;
}

function getStartError(startAt, { now, isFirstPublish }) {
  if (!startAt) return 'startRequired';
  if (isFirstPublish && Date.parse(startAt) < now.getTime()) return 'startInPast';
  return exceedsMaxYearsAhead(startAt, now) ? 'dateTooFar' : null;
}

function getLocationError({ lat, lng }) {
  if (lat === null || lng === null) return 'locationRequired';
  return isInRegion({ lat, lng }) ? null : 'locationOutsideRegion';
}

/**
 * Returns `{ field: errorKey }` for each rule of publishing that the fields break.
 * @param {object} fields Output of activityFieldsSchema.
 * @param {{ now: Date, isFirstPublish: boolean }} options
 */
export function getPublishErrors(fields, options) {
  const errorKeys = {
    category: fields.category ? null : 'categoryRequired',
    startAt: getStartError(fields.startAt, options),
    endAt: exceedsMaxYearsAhead(fields.endAt, options.now) ? 'dateTooFar' : null,
    lat: getLocationError(fields),
    priceEur: fields.isFree || fields.priceEur !== null ? null : 'priceRequired',
  };
  return Object.fromEntries(Object.entries(errorKeys).filter(([, errorKey]) => errorKey));
}
