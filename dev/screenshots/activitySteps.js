import { openTab } from './userSteps.js';

export async function openFavourites(scene, user) {
  await scene.openApp({ user });
  await openTab(scene, 'favourites');
}

export async function createMemberWithFavourites(backend, activities) {
  const member = await backend.createMember();
  for (const { id } of activities)
    await backend.callRoute('addFavourite', { activityId: id }, member);
  return member;
}

/** Opens the detail by its deep link, and waits for its content. */
export async function openDetail({ page, openApp, t }, activity, options) {
  await openApp({ urlPath: `/activities/${activity.id}`, ...options });
  await page.getByText(t('activity.detail.organiser'), { exact: true }).waitFor();
}

/** Holds the requests of routeName. Returns a function that fails them, and each later one. */
export async function holdRequests(page, routeName) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`**/${routeName}`, (route) => failure.then(() => route.abort()));
  return failRequests;
}
