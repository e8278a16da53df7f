import { addDays, getMadridDay, toMadridInstant } from '@cercavila/functions/domain';
import { createOwnActivity } from '@cercavila/functions/testing/organiserActions.js';
import { callUploadPhoto } from '@cercavila/functions/testing/photoFactories.js';

import { drawPoster } from '../seed/drawPoster.js';
import { openTab, pressButton } from './userSteps.js';

// In Tremp, so that no search of another scene finds it.
export const CONCERT = {
  title: 'Concert de Sant Antoni',
  description:
    'La coral i la cobla toquen juntes per obrir la festa. En acabar hi haurà coca i xocolata per a tothom.',
  category: 'music',
  addressText: 'Plaça de la Creu, 1',
  town: 'Tremp',
  lat: 42.1665,
  lng: 0.8946,
};

export function getSchedule(dayOffset) {
  const day = addDays(getMadridDay(new Date()), dayOffset);
  return { startAt: toMadridInstant(day, '19:00'), endAt: toMadridInstant(day, '21:00') };
}

/** Returns a new organiser as `user`, and their published `activity` with a poster. */
export async function createOrganiserWithConcert({ backend }) {
  const user = await backend.createOrganiser({ name: 'Coral de Tremp', town: 'Tremp' });
  const { body: photo } = await callUploadPhoto(backend, { upload: drawPoster(CONCERT) }, user);
  const fields = { ...CONCERT, ...getSchedule(3), photoId: photo.id, shouldPublish: true };
  return { user, activity: await createOwnActivity(backend, user, fields) };
}

export async function openMyActivities(scene, user) {
  await scene.openApp({ user });
  await openTab(scene, 'account');
  await pressButton(scene, 'account.organiser.activities');
}

/** Presses the button whose name starts with the text, such as a row with a second line. */
export function pressRow({ page }, text) {
  return page.getByRole('button', { name: new RegExp(`^${text}`) }).click();
}

export function scrollToSection({ page, t }, sectionName) {
  return page
    .getByRole('heading', { name: t(`organiser.editor.sections.${sectionName}`), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

export async function pickPhoto(scene, buffer) {
  const fileChooser = scene.page.waitForEvent('filechooser');
  await pressButton(scene, 'organiser.photo.library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Holds the next call of a route. Returns a function that makes the call fail. */
export async function holdNextCall({ page }, routeName) {
  let resolveRoute;
  const heldRoute = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(new RegExp(`/${routeName}(\\?|$)`), resolveRoute, { times: 1 });
  return async () => (await heldRoute).abort();
}
