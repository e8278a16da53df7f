import { serialiseActivity } from '../activities/serialiseActivity.js';
import {
  getActivitiesSchema,
  searchActivitiesSchema,
  searchMarkersSchema,
} from '../domain/index.js';
import { findMatches, findWiderRadius } from './findMatches.js';
import { selectPage } from './selectPage.js';

// A response with a lower totalCount carries widerRadius.
const WIDER_RADIUS_THRESHOLD = 5;

async function searchActivities({ searchIndex, clock, apiBaseUrl }, query) {
  const entries = await searchIndex.getEntries();
  const now = clock.now();
  const matches = findMatches(entries, query, now);
  const { pageMatches, nextCursor } = selectPage(matches, query);
  return {
    items: pageMatches.map(({ activity, distanceKm }) => ({
      ...serialiseActivity(activity, apiBaseUrl),
      distanceKm,
    })),
    totalCount: matches.length,
    nextCursor,
    ...(matches.length < WIDER_RADIUS_THRESHOLD && {
      widerRadius: findWiderRadius(entries, query, now),
    }),
  };
}

async function searchMarkers({ searchIndex, clock }, query) {
  const matches = findMatches(await searchIndex.getEntries(), query, clock.now());
  return {
    items: matches.map(({ activity: { id, lat, lng, category } }) => ({ id, lat, lng, category })),
  };
}

async function getActivities({ searchIndex, apiBaseUrl }, { ids }) {
  const requestedIds = new Set(ids);
  const activities = await searchIndex.getActivities();
  return {
    items: activities
      .filter(({ id }) => requestedIds.has(id))
      .map((activity) => serialiseActivity(activity, apiBaseUrl)),
  };
}

export function createSearchRoutes(context) {
  return [
    {
      name: 'searchActivities',
      access: 'public',
      schema: searchActivitiesSchema,
      handle: ({ body }) => searchActivities(context, body),
    },
    {
      name: 'searchMarkers',
      access: 'public',
      schema: searchMarkersSchema,
      handle: ({ body }) => searchMarkers(context, body),
    },
    {
      name: 'getActivities',
      access: 'public',
      schema: getActivitiesSchema,
      handle: ({ body }) => getActivities(context, body),
    },
  ];
}
