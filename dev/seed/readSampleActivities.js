import { readFileSync } from 'node:fs';

import {
  addDays,
  findTown,
  getMadridDay,
  getWeekday,
  toMadridInstant,
} from '@cercavila/functions/domain';
import { parse } from 'csv-parse/sync';

import { SAMPLE_TRANSLATIONS } from './sampleTranslations.js';

const SATURDAY = 6;

/** Parses `today+1 18:00` or `saturday+7 10:00`; `saturday` is the one of the current week. */
function parseRelativeInstant(text, today) {
  const [, anchor, dayOffset, time] = /^(today|saturday)([+-]\d+) (.+)$/.exec(text);
  const anchorOffset = anchor === 'saturday' ? SATURDAY - getWeekday(today) : 0;
  return toMadridInstant(addDays(today, anchorOffset + Number(dayOffset)), time).toISOString();
}

/** Returns `{ fields, organiserName, hasPoster }` for each sample, dated relative to now. */
export function readSampleActivities(now) {
  const today = getMadridDay(now);
  const csvText = readFileSync(new URL('sampleActivities.csv', import.meta.url));

  return parse(csvText, { columns: true, delimiter: '|' }).map((row) => {
    const { town, lat, lng } = findTown(row.town);
    const fields = {
      title: row.title,
      description: row.description,
      category: row.category,
      startAt: parseRelativeInstant(row.start, today),
      endAt: parseRelativeInstant(row.end, today),
      addressText: row.address,
      town,
      lat,
      lng,
      setting: row.setting,
      isFree: row.price === '0',
      priceEur: Number(row.price) || null,
      sourceUrl: row.poster ? 'https://example.com/' : null,
      translations: SAMPLE_TRANSLATIONS[row.title] ?? {},
    };
    return { fields, organiserName: row.organiser, hasPoster: row.poster === 'yes' };
  });
}
