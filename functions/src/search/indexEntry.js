import { normaliseText } from '../domain/index.js';

/**
 * @typedef {object} IndexEntry An activity document with the values that every search compares.
 *   They are copied because V8 reads the properties of a decoded document through a hash table.
 * @property {object} activity
 * @property {number} lat
 * @property {number} lng
 * @property {number} startMs
 * @property {number} endMs Equals startMs if the activity has no endAt.
 * @property {string} searchableText Normalised words, each preceded by a space.
 */

/** @returns {IndexEntry} */
export function buildIndexEntry(activity) {
  const { title, translations, town, addressText, organiserName } = activity;
  const translatedTitles = Object.values(translations).map((translation) => translation.title);
  const text = [title, ...translatedTitles, town, addressText, organiserName].join(' ');
  return {
    activity,
    lat: activity.lat,
    lng: activity.lng,
    startMs: Date.parse(activity.startAt),
    endMs: Date.parse(activity.expiresAt),
    searchableText: ` ${normaliseText(text)}`,
  };
}
