import { LIMITS, REGION_CENTRE } from '../src/domain/index.js';

/** Returns a body for searchActivities: the default radius around REGION_CENTRE. */
export function buildSearchQuery(overrides = {}) {
  return {
    originLat: REGION_CENTRE.lat,
    originLng: REGION_CENTRE.lng,
    radiusKm: LIMITS.radiusKm.default,
    ...overrides,
  };
}

export function getIds(items) {
  return items.map(({ id }) => id);
}

/** Returns the response body of searchActivities, or throws if the status is not 200. */
export async function searchActivities(backend, queryOverrides) {
  const query = buildSearchQuery(queryOverrides);
  const { status, body } = await backend.callRoute('searchActivities', query);
  if (status !== 200) throw new Error(`searchActivities returned ${status}: ${body.error.message}`);
  return body;
}

/** Returns the items of every page. */
export async function searchAllPages(backend, queryOverrides) {
  const items = [];
  let cursor = null;
  do {
    const page = await searchActivities(backend, { ...queryOverrides, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
