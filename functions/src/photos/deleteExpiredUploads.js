import { COLLECTIONS } from '../collections.js';
import { DAY_MS } from '../domain/index.js';
import { deletePhotoDocuments } from './photoDocuments.js';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;
// A commit may delete 10 MiB of documents, and a photo takes up to 1 MB.
const BATCH_SIZE = 8;

/**
 * Deletes the oldest uploads, of any organiser, that no activity has attached for 7 days. Each new
 * photo calls this, so they are deleted faster than they accumulate, without a scheduler.
 */
export async function deleteExpiredUploads({ db, clock }) {
  const cutoff = new Date(clock.now().getTime() - UNATTACHED_LIFETIME_MS).toISOString();
  const { docs } = await db
    .collection(COLLECTIONS.photos)
    .where('activityId', '==', null)
    .where('createdAt', '<', cutoff)
    .limit(BATCH_SIZE)
    .get();
  if (docs.length === 0) return;

  await db.runTransaction(async (transaction) => {
    // An activity can have attached one of them since the query.
    const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
    snapshots
      .filter((snapshot) => snapshot.get('activityId') === null)
      .forEach(({ id }) => deletePhotoDocuments(db, transaction, id));
  });
}
