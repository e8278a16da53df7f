import { formatEuros, formatLongDay, getMadridSchedule, joinParts } from '../domain/index.js';
import { TEXTS } from './texts/index.js';

// A chat preview is read days after it was made, so it never says "today".
function formatSchedule(activity, options) {
  const { firstDay, lastDay, startTime, endTime, isMultiDay } = getMadridSchedule(activity);
  const formatDay = (day, time) => joinParts([formatLongDay(day, options), time], ', ');
  if (isMultiDay) return `${formatDay(firstDay, startTime)} – ${formatDay(lastDay, endTime)}`;
  return formatDay(firstDay, joinParts([startTime, endTime], '–'));
}

function formatPrice({ isFree, priceEur }, language) {
  if (isFree) return TEXTS[language].free;
  return priceEur === null ? TEXTS[language].unknownPrice : formatEuros(priceEur, language);
}

/** Returns the activity's `{ schedule, address, price, organiser }` as text, for `{ language, today }`. */
export function describeActivity(activity, options) {
  const { addressText, town } = activity;
  return {
    schedule: formatSchedule(activity, options),
    address: addressText.endsWith(town) ? addressText : joinParts([addressText, town], ', '),
    price: formatPrice(activity, options.language),
    organiser: activity.organiserName,
  };
}
