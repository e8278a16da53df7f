import { InputError } from '../cli/InputError.js';
import { deletePhoto } from '../photos/deletePhoto.js';
import { getPhotoRef } from '../photos/photoDocuments.js';
import { deleteAccount } from '../users/deleteAccount.js';

/** Deletes a photo of any organiser, attached or not. Returns its record. */
export function deletePhotoById({ db }, photoId) {
  return db.runTransaction(async (transaction) => {
    const photo = (await transaction.get(getPhotoRef(db, photoId))).data();
    if (!photo) throw new InputError(`No photo has id ${photoId}`);
    await deletePhoto(db, transaction, photo);
    return photo;
  });
}

/** Deletes an account as its user would in the app. Returns the user id. */
export async function deleteAccountByEmail(context, email) {
  const [account] = (await context.auth.getUsers([{ email }])).users;
  if (!account) throw new InputError(`No account has the e-mail address ${email}`);
  await deleteAccount(context, account.uid);
  return account.uid;
}
