import { COLLECTIONS } from '../collections.js';
import { countMatches } from '../database/countMatches.js';
import { ApiError, LIMITS } from '../domain/index.js';
import { assertNotSuspended } from '../moderation/moderationDocuments.js';
import { runOrganiserTransaction } from '../users/userDocument.js';
import { convertImage } from './convertImage.js';
import { deleteExpiredUploads } from './deleteExpiredUploads.js';
import {
  createPhotoDocuments,
  createPhotoNotFoundError,
  findOwnPhoto,
  getPhotoFileRefs,
} from './photoDocuments.js';

async function assertBelowPhotoLimit(db, ownerId) {
  const ownPhotos = db.collection(COLLECTIONS.photos).where('ownerId', '==', ownerId);
  const maxCount = LIMITS.maxPhotosPerOrganiser;
  if ((await countMatches(ownPhotos)) >= maxCount) {
    throw new ApiError('photo_limit', `An organiser can store at most ${maxCount} photos`);
  }
}

/**
 * Stores the result of loadImage as an unattached photo, and returns its record. Photos are served
 * as immutable, so a repeated id returns the stored record.
 */
async function createPhoto(context, caller, id, loadImage) {
  const { db, clock } = context;
  const findStoredPhoto = (transaction) => findOwnPhoto(db, transaction, caller, id);

  // loadImage is slow: it runs after the caller is authorised, and outside any transaction.
  const storedPhoto = await runOrganiserTransaction(context, caller, async (transaction) => {
    // Anyone can fetch a photo by its URL, so storing one publishes it.
    await assertNotSuspended(db, transaction, caller.id);
    return findStoredPhoto(transaction);
  });
  if (storedPhoto) return storedPhoto;
  const { width, height, files } = await loadImage();
  await deleteExpiredUploads(context);
  await assertBelowPhotoLimit(db, caller.id);

  const photo = {
    id,
    ownerId: caller.id,
    activityId: null,
    width,
    height,
    bytes: files.full.length,
    createdAt: clock.now().toISOString(),
  };
  return runOrganiserTransaction(context, caller, async (transaction) => {
    const concurrentPhoto = await findStoredPhoto(transaction);
    if (concurrentPhoto) return concurrentPhoto;
    createPhotoDocuments(db, transaction, photo, files);
    return photo;
  });
}

async function readOwnImage(db, transaction, caller, photoId) {
  const photo = await findOwnPhoto(db, transaction, caller, photoId);
  const [full, thumbnail] = await transaction.getAll(...getPhotoFileRefs(db, photoId));
  if (!photo || full.get('isTakenDown')) throw createPhotoNotFoundError(photoId);
  const files = { full: full.get('content'), thumbnail: thumbnail.get('content') };
  return { width: photo.width, height: photo.height, files };
}

export function uploadPhoto(context, caller, { id, upload }) {
  return createPhoto(context, caller, id, () => convertImage(upload));
}

export function copyPhoto(context, caller, { id, sourceId }) {
  return createPhoto(context, caller, id, () =>
    runOrganiserTransaction(context, caller, (transaction) =>
      readOwnImage(context.db, transaction, caller, sourceId),
    ),
  );
}
