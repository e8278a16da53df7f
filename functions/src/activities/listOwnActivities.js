import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { uuidSchema } from '../domain/index.js';
import { decodeCursor, encodeCursor } from '../http/cursor.js';
import { assertOrganiser, getUserRef } from '../users/userDocument.js';
import { queryOrganiserActivities } from './activityDocument.js';
import { serialiseActivity } from './serialiseActivity.js';

const PAGE_SIZE = 50;
const positionSchema = z.tuple([z.iso.datetime(), uuidSchema]);

/** Returns the query and order of a display status, as getDisplayStatus derives it. */
function filterByStatus(activities, status, now) {
  if (!status || status === 'draft') {
    const query = status ? activities.where('status', '==', status) : activities;
    return { query, sortField: 'updatedAt', direction: 'desc' };
  }
  if (status === 'past') {
    const query = activities
      .where('status', 'in', ['published', 'unpublished'])
      .where('expiresAt', '<', now.toISOString());
    return { query, sortField: 'expiresAt', direction: 'desc' };
  }
  const query = activities
    .where('status', '==', status)
    .where('expiresAt', '>=', now.toISOString());
  return { query, sortField: 'expiresAt', direction: 'asc' };
}

export async function listOwnActivities({ db, clock, apiBaseUrl }, caller, { status, cursor }) {
  assertOrganiser((await getUserRef(db, caller.id).get()).data());
  const activities = queryOrganiserActivities(db, caller.id);
  const { query, sortField, direction } = filterByStatus(activities, status, clock.now());
  const sortedQuery = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor
    ? sortedQuery.startAfter(...decodeCursor(cursor, positionSchema))
    : sortedQuery;

  // One extra document tells whether there is a next page.
  const { docs } = await pageQuery.limit(PAGE_SIZE + 1).get();
  const page = docs.slice(0, PAGE_SIZE).map((snapshot) => snapshot.data());
  const lastActivity = page.at(-1);
  return {
    items: page.map((activity) => serialiseActivity(activity, apiBaseUrl)),
    nextCursor:
      docs.length > PAGE_SIZE ? encodeCursor([lastActivity[sortField], lastActivity.id]) : null,
  };
}
