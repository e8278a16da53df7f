import { z } from 'zod';

import { uuidSchema } from '../domain/index.js';
import { decodeCursor, encodeCursor } from '../http/cursor.js';

// A cursor holds the sort key of the last match of a page, so it outlives that activity.
const positionSchema = z
  .tuple([z.int(), z.number(), uuidSchema])
  .transform(([startMs, distanceKm, id]) => ({ startMs, distanceKm, activity: { id } }));

function encodePosition({ startMs, distanceKm, activity }) {
  return encodeCursor([startMs, distanceKm, activity.id]);
}

function compareIds(firstId, secondId) {
  if (firstId === secondId) return 0;
  return firstId < secondId ? -1 : 1;
}

function compareMatches(first, second) {
  return (
    first.startMs - second.startMs ||
    first.distanceKm - second.distanceKm ||
    compareIds(first.activity.id, second.activity.id)
  );
}

function selectAfterCursor(matches, cursor) {
  const position = decodeCursor(cursor, positionSchema);
  return matches.filter((match) => compareMatches(match, position) > 0);
}

/**
 * Returns `{ pageMatches, nextCursor }`: up to `limit` matches by start, distance and id.
 * @param {object[]} matches Result of findMatches, sorted by start.
 */
export function selectPage(matches, { cursor, limit }) {
  const remainingMatches = cursor ? selectAfterCursor(matches, cursor) : matches;
  // Only matches that start no later than the limit-th can be on the page, so only they are sorted.
  const lastStartMs = remainingMatches[limit - 1]?.startMs ?? Infinity;
  const pageMatches = remainingMatches
    .filter(({ startMs }) => startMs <= lastStartMs)
    .sort(compareMatches)
    .slice(0, limit);
  const nextCursor = remainingMatches.length > limit ? encodePosition(pageMatches.at(-1)) : null;
  return { pageMatches, nextCursor };
}
