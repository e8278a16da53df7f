import { createActivityNotFoundError } from '../activities/activityAccess.js';
import { getActivityRef } from '../activities/activityDocument.js';
import { countMatches } from '../database/countMatches.js';
import { ApiError, LIMITS } from '../domain/index.js';
import { runMemberTransaction } from '../users/userDocument.js';
import {
  buildFavouriteDocument,
  getFavouriteRef,
  queryMemberFavourites,
} from './favouriteDocument.js';

/** Adding an existing favourite succeeds and changes nothing, also at the limit. */
export async function addFavourite(context, caller, { activityId }) {
  const { db, clock } = context;
  const favouriteRef = getFavouriteRef(db, caller.id, activityId);
  // Inside the transaction this query would make a member's concurrent calls lock each other.
  // Outside, such calls can exceed the limit by their number, which harms nothing.
  const favouriteCount = await countMatches(queryMemberFavourites(db, caller.id));

  await runMemberTransaction(context, caller, async (transaction) => {
    const [activity, favourite] = await transaction.getAll(
      getActivityRef(db, activityId),
      favouriteRef,
    );
    if (activity.get('status') !== 'published') throw createActivityNotFoundError(activityId);
    if (favourite.exists) return;
    if (favouriteCount >= LIMITS.maxFavouritesPerMember) {
      throw new ApiError(
        'favourite_limit',
        `A member can have at most ${LIMITS.maxFavouritesPerMember} favourites`,
      );
    }
    transaction.set(favouriteRef, buildFavouriteDocument(caller.id, activity.data(), clock.now()));
  });
  return {};
}

/** Removing a favourite that does not exist succeeds. */
export async function removeFavourite(context, caller, { activityId }) {
  await runMemberTransaction(context, caller, (transaction) => {
    transaction.delete(getFavouriteRef(context.db, caller.id, activityId));
  });
  return {};
}
