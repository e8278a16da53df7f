import { getActivityRef, queryOrganiserActivities } from '../activities/activityDocument.js';
import { getSuspensionRef } from '../moderation/moderationDocuments.js';

/**
 * @typedef {object} StoredState What decides whether a row is written.
 * @property {Map<string, object>} activityById The COMPARED_FIELDS of stored activities.
 * @property {Set<string>} suspendedOrganiserIds
 */

const COMPARED_FIELDS = [
  'id',
  'organiserId',
  'title',
  'town',
  'startAt',
  'endAt',
  'status',
  'isTakenDown',
  'importSource',
  'createdAt',
  'updatedAt',
];

export function buildStoredState({ activities = [], suspensions = [] } = {}) {
  const exists = (snapshot) => snapshot.exists;
  return {
    activityById: new Map(
      activities.filter(exists).map((snapshot) => [snapshot.id, snapshot.data()]),
    ),
    suspendedOrganiserIds: new Set(suspensions.filter(exists).map((snapshot) => snapshot.id)),
  };
}

function readDocuments(reader, refs, fieldMask) {
  return refs.length > 0 ? reader.getAll(...refs, { fieldMask }) : [];
}

function readSuspensions(db, reader, organiserIds) {
  return readDocuments(
    reader,
    organiserIds.map((organiserId) => getSuspensionRef(db, organiserId)),
    [],
  );
}

/** Resolves to the StoredState of every activity of organiserIds. */
export async function readOrganiserState(db, organiserIds) {
  const [suspensions, ...results] = await Promise.all([
    readSuspensions(db, db, organiserIds),
    ...organiserIds.map((id) =>
      queryOrganiserActivities(db, id)
        .select(...COMPARED_FIELDS)
        .get(),
    ),
  ]);
  return buildStoredState({ suspensions, activities: results.flatMap((result) => result.docs) });
}

/** Resolves to the StoredState of the given documents, which the transaction then holds locked. */
export async function readBatchState(db, transaction, { organiserIds, activityIds }) {
  const activityRefs = activityIds.map((activityId) => getActivityRef(db, activityId));
  const [suspensions, activities] = await Promise.all([
    readSuspensions(db, transaction, organiserIds),
    readDocuments(transaction, activityRefs, COMPARED_FIELDS),
  ]);
  return buildStoredState({ suspensions, activities });
}
