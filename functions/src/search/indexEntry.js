import { normaliseText } from '../domain/index.js';

/**
 * @typedef {object} IndexEntry An activity document with the values that a search compares.
 * @property {object} activity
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
    startMs: Date.parse(activity.startAt),
    endMs: Date.parse(activity.expiresAt),
    searchableText: ` ${normaliseText(text)}`,
  };
}
