import { GrpcStatus } from 'firebase-admin/firestore';

import {
  buildActivityDocument,
  getActivityRef,
  getNextUpdatedAt,
} from '../activities/activityDocument.js';
import { InputError } from '../cli/InputError.js';
import { invalidateShards } from '../search/shardVersions.js';
import { needsWrite, planRow } from './planRow.js';
import { readBatchState } from './storedState.js';

function buildImportedDocument(activity, storedActivity, now) {
  const createdAt = storedActivity?.createdAt ?? now.toISOString();
  return buildActivityDocument({
    ...activity,
    status: 'published',
    photoId: null,
    translations: {},
    createdAt,
    firstPublishedAt: createdAt,
    updatedAt: getNextUpdatedAt(storedActivity, now),
  });
}

/**
 * Writes one batch of planned rows and resolves to them with their final outcomes. The transaction
 * plans them again, so it cannot undo a takedown or suspension made since the import began.
 */
export async function writeRows({ db, clock }, plannedRows) {
  const organiserIds = [...new Set(plannedRows.map((row) => row.activity.organiserId))];
  // A new activity needs no read: `create` fails if the document exists.
  const activityIds = plannedRows
    .filter((row) => row.outcome === 'updated')
    .map((row) => row.activity.id);

  async function writeBatch(transaction) {
    const storedState = await readBatchState(db, transaction, { organiserIds, activityIds });
    const rows = plannedRows.map((row) => planRow(row, storedState));
    const activities = rows.filter(needsWrite).map((row) => row.activity);
    for (const activity of activities) {
      const storedActivity = storedState.activityById.get(activity.id);
      const document = buildImportedDocument(activity, storedActivity, clock.now());
      if (storedActivity) transaction.set(getActivityRef(db, activity.id), document);
      else transaction.create(getActivityRef(db, activity.id), document);
    }
    invalidateShards(
      db,
      transaction,
      activities.map(({ id }) => id),
    );
    return rows;
  }

  try {
    return await db.runTransaction(writeBatch);
  } catch (cause) {
    if (cause.code !== GrpcStatus.ALREADY_EXISTS) throw cause;
    throw new InputError(
      'Another import is writing the same activities. Run this one again after it ends.',
      { cause },
    );
  }
}
