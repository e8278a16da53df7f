import { REGION_CENTRE } from '../src/domain/index.js';

/** Calls createActivity with valid fields, and returns the activity: a draft by default. */
export async function createOwnActivity(backend, organiser, overrides) {
  const fields = backend.buildActivityFields(overrides);
  const { body } = await backend.callRoute('createActivity', fields, organiser);
  if (body.error) throw new Error(`createActivity failed: ${body.error.message}`);
  return body.activity;
}

/** Returns the first page of a search that covers the default coordinates of the factories. */
export async function searchNearCentre(backend) {
  const query = { originLat: REGION_CENTRE.lat, originLng: REGION_CENTRE.lng, radiusKm: 25 };
  return (await backend.callRoute('searchActivities', query)).body.items;
}
