// A photo is three documents, always written in one commit: its record in `photos`, and one
// document in `photoFiles` for each variant. Saving an activity reads only the small record.
import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';
import { ApiError } from '../domain/index.js';

const VARIANTS = ['full', 'thumbnail'];

export function getPhotoRef(db, photoId) {
  return db.collection(COLLECTIONS.photos).doc(photoId);
}

export function getPhotoFileRef(db, photoId, variant) {
  return db.collection(COLLECTIONS.photoFiles).doc(`${photoId}_${variant}`);
}

/** Returns the references of the full image and the thumbnail, in that order. */
export function getPhotoFileRefs(db, photoId) {
  return VARIANTS.map((variant) => getPhotoFileRef(db, photoId, variant));
}

export function createPhotoNotFoundError(photoId) {
  return new ApiError('photo_not_found', `Photo ${photoId} is not available`);
}

/** Returns the photo's record, or undefined. Throws a 403 if it belongs to another user. */
export async function findOwnPhoto(db, transaction, caller, photoId) {
  const photo = (await transaction.get(getPhotoRef(db, photoId))).data();
  if (photo && photo.ownerId !== caller.id) {
    throw new ApiError('forbidden', `Photo ${photoId} belongs to another organiser`);
  }
  return photo;
}

/** @param {{ full: Buffer, thumbnail: Buffer }} files */
export function createPhotoDocuments(db, transaction, photo, files) {
  transaction.create(getPhotoRef(db, photo.id), { formatVersion: FORMAT_VERSION, ...photo });
  for (const variant of VARIANTS) {
    transaction.set(getPhotoFileRef(db, photo.id, variant), {
      formatVersion: FORMAT_VERSION,
      ownerId: photo.ownerId,
      isTakenDown: false,
      content: files[variant],
    });
  }
}

export function deletePhotoDocuments(db, transaction, photoId) {
  transaction.delete(getPhotoRef(db, photoId));
  getPhotoFileRefs(db, photoId).forEach((fileRef) => transaction.delete(fileRef));
}
