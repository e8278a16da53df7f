import { GrpcStatus } from 'firebase-admin/firestore';

import { FORMAT_VERSION } from '../collections.js';
import { ApiError, getMadridDay } from '../domain/index.js';
import { runMemberTransaction } from './userDocument.js';

/**
 * Stores one document for each member and key, and at most maxPerDay new ones in a Madrid day.
 * A repeated key does not count again. It replaces the document, createdAt too, so that the
 * operator sees it among the newest.
 *
 * Each document takes one of the day's maxPerDay ids, which only one `create` can win. A counter
 * would make concurrent requests wait seconds for each other's locks.
 *
 * @param {object} submission
 * @param {string} submission.collectionName
 * @param {string} submission.keyField Field that identifies the document among the member's.
 * @param {string} submission.key Its value.
 * @param {(transaction) => Promise<object>} submission.getFields Returns the other fields.
 * @param {number} submission.maxPerDay
 * @param {string} submission.limitErrorCode
 */
export async function saveWithinDailyLimit(context, caller, submission) {
  const { collectionName, keyField, key, getFields, maxPerDay, limitErrorCode } = submission;
  const collection = context.db.collection(collectionName);
  const now = context.clock.now();
  const buildDocument = async (transaction) => ({
    formatVersion: FORMAT_VERSION,
    userId: caller.id,
    [keyField]: key,
    createdAt: now.toISOString(),
    ...(await getFields(transaction)),
  });

  /** Returns false if a document with another key has the id. */
  async function claimId(ref) {
    try {
      await runMemberTransaction(context, caller, async (transaction) => {
        transaction.create(ref, await buildDocument(transaction));
      });
      return true;
    } catch (error) {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      return (await ref.get()).get(keyField) === key;
    }
  }

  const sameKey = collection.where('userId', '==', caller.id).where(keyField, '==', key);
  const idPrefix = `${caller.id}_${getMadridDay(now)}`;
  const dayRefs = Array.from({ length: maxPerDay }, (_, index) =>
    collection.doc(`${idPrefix}_${index}`),
  );
  // In this order: an id skipped as taken may hold this key, and the query then finds it.
  const missingDocuments = (await context.db.getAll(...dayRefs)).filter(({ exists }) => !exists);
  const [stored] = (await sameKey.get()).docs;
  if (stored) {
    await runMemberTransaction(context, caller, async (transaction) => {
      transaction.update(stored.ref, await buildDocument(transaction));
    });
    return;
  }
  for (const { ref } of missingDocuments) {
    if (await claimId(ref)) return;
  }
  throw new ApiError(
    limitErrorCode,
    `A member can send at most ${maxPerDay} ${collectionName} a day`,
  );
}
