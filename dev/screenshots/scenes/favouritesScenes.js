import { createMemberWithFavourites, holdRequests, openFavourites } from '../activitySteps.js';
import { openTab, pressButton } from '../userSteps.js';

function createPastActivity(backend) {
  return backend.createPublishedActivity({
    title: 'Revetlla de Sant Joan',
    category: 'festival',
    startAt: '2026-06-23T20:00:00Z',
  });
}

export async function captureFavourites(scene) {
  const { page, capture, t, backend, sample } = scene;
  const activities = sample.activities.filter((activity, index) => index % 12 === 6);
  const member = await createMemberWithFavourites(backend, [
    ...activities,
    await createPastActivity(backend),
  ]);
  await openFavourites(scene, member);
  const card = page.getByRole('button', { name: /, / }).first();
  const { x, y, width } = await card.boundingBox();
  await capture('favourites');

  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + 30, { steps: 10 });
  await capture('favourites-swipe');
  await page.mouse.up();
  await page.getByText(t('favourites.removed')).waitFor();
  await capture('favourites-removed');
  await pressButton(scene, 'common.undo');

  await page.context().setOffline(true);
  await capture('favourites-offline');
}

export async function captureWithdrawnAndPast(scene) {
  const { page, capture, t, backend } = scene;
  const organiser = await backend.createOrganiser();
  const { id, title } = await backend.createPublishedActivity({ organiserId: organiser.id });
  await openFavourites(
    scene,
    await createMemberWithFavourites(backend, [{ id }, await createPastActivity(backend)]),
  );
  await page.getByRole('button', { name: t('favourites.past', { total: 1 }) }).click();

  await backend.callRoute('unpublishActivity', { id }, organiser);
  await openTab(scene, 'account');
  await openTab(scene, 'favourites');
  await page.getByText(t('favourites.withdrawn')).waitFor();
  await capture('favourites-withdrawn-and-past');

  await page.getByRole('button', { name: t('favourites.removeNamed', { title }) }).click();
  await capture('favourites-only-past');
}

export async function captureFavouritesPlaceholders(scene) {
  const { page, capture, t, backend } = scene;
  await openFavourites(scene);
  await capture('favourites-visitor');

  const failRequests = await holdRequests(page, 'listFavourites');
  await openFavourites(scene, await backend.createMember());
  await capture('favourites-loading');
  failRequests();
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture('favourites-error');
  await page.context().setOffline(true);
  await capture('favourites-offline-unloaded');

  await page.unroute('**/listFavourites');
  await page.context().setOffline(false);
  await page.getByText(t('favourites.empty.title')).waitFor();
  await capture('favourites-empty');
}
