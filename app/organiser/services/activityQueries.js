import { getActivityQueryKey } from '../../activity/utils/getActivityQueryKey.js';

/** Returns the prefix of the keys of the organiser's lists, one for each status filter. */
export function getOwnActivitiesKey(userId) {
  return ['member', userId, 'ownActivities'];
}

/** An infinite query refetches its pages one after another, which takes 40 calls for 2,000 rows. */
export function keepFirstPage(data) {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function replaceActivity(data, id, activity) {
  const isListed = data?.pages.some(({ items }) => items.some((item) => item.id === id));
  if (!isListed) return keepFirstPage(data);
  const replaceItem = (item) => (item.id === id ? (activity ?? []) : item);
  const pages = data.pages.map((page) => ({ ...page, items: page.items.flatMap(replaceItem) }));
  return { ...data, pages };
}

/** Shows a write in the organiser's lists before they are fetched again. Null removes the row. */
export function setListedActivity(queryClient, { userId, id }, activity) {
  queryClient.setQueriesData({ queryKey: getOwnActivitiesKey(userId) }, (data) =>
    replaceActivity(data, id, activity),
  );
}

/** Invalidates what shows the activity or, without `id`, any activity of the organiser. */
export function invalidateActivityQueries(queryClient, { userId, id }) {
  const detailKey = id ? getActivityQueryKey(id) : ['activity'];
  for (const queryKey of [['search'], detailKey, getOwnActivitiesKey(userId)]) {
    queryClient.invalidateQueries({ queryKey });
  }
}
