import { getActivityRef } from '../activities/activityDocument.js';
import { serialiseActivity } from '../activities/serialiseActivity.js';
import { queryMemberFavourites } from './favouriteDocument.js';

const isPublished = (snapshot) => snapshot.get('status') === 'published';

/** Returns the caller's published favourites by start, past ones too, and the ids of the rest. */
export async function listFavourites({ db, apiBaseUrl }, caller) {
  const favourites = await queryMemberFavourites(db, caller.id).get();
  const activityRefs = favourites.docs.map((favourite) =>
    getActivityRef(db, favourite.get('activityId')),
  );
  const snapshots = favourites.empty ? [] : await db.getAll(...activityRefs);

  return {
    items: snapshots
      .filter(isPublished)
      .map((snapshot) => serialiseActivity(snapshot.data(), apiBaseUrl))
      .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt)),
    unavailableIds: snapshots.filter((snapshot) => !isPublished(snapshot)).map(({ id }) => id),
  };
}
