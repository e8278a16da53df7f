import { randomUUID } from 'node:crypto';

import { drawPoster } from './drawPoster.js';
import { readSampleActivities } from './readSampleActivities.js';

/** Attaches a poster through the routes. Returns the fields that the activity keeps of it. */
async function attachPoster(backend, fields, organiser) {
  const ids = { id: randomUUID(), photoId: randomUUID() };
  await fetch(`${backend.baseUrl}/uploadPhoto?id=${ids.photoId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${organiser.idToken}`, 'Content-Type': 'image/jpeg' },
    body: drawPoster(fields),
  });
  const { body } = await backend.callRoute('createActivity', { ...fields, ...ids }, organiser);
  if (body.error)
    throw new Error(`createActivity failed for "${fields.title}": ${body.error.message}`);

  const { width, height, bytes } = body.activity.photo;
  return { ...ids, photo: { width, height, bytes } };
}

/**
 * Publishes the sample activities and returns their documents. Those without an organiser belong
 * to `organiser`. They are stored directly, because a route refuses a start in the past.
 */
export async function seedSampleData(backend, organiser) {
  const overridesList = [];
  for (const { fields, organiserName, hasPoster } of readSampleActivities(backend.clock.now())) {
    overridesList.push({
      ...fields,
      ...(hasPoster && (await attachPoster(backend, fields, organiser))),
      organiserId: organiserName ? `sample-${organiserName.replace(/\W/g, '')}` : organiser.id,
      organiserName: organiserName || organiser.profile.name,
    });
  }
  return backend.createPublishedActivities(overridesList);
}
