import { findTown } from '@cercavila/functions/domain';

import {
  applyFilters,
  captureSheet,
  getFirstCard,
  scrollDown,
  SEARCH_URL_PATTERN,
  selectShortcut,
  toggleCheckbox,
  waitForCards,
  waitForResults,
} from '../exploreSteps.js';
import { pressButton } from '../userSteps.js';

export async function captureExploreList(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp();
  await waitForCards(scene);
  await capture('explore');

  await scrollDown(scene, 700);
  await capture('explore-scrolled');

  await selectShortcut(scene, 'weekend');
  await toggleCheckbox(scene, 'explore.freeOnly');
  await waitForResults(scene);
  await capture('explore-weekend-free');

  await page.getByRole('searchbox').fill('xilòfon');
  await page.getByText(t('explore.empty.title')).waitFor();
  await capture('explore-empty');
}

export async function captureExploreWithoutLocation(scene) {
  await scene.openApp({ locationOptions: { isGranted: false } });
  await waitForCards(scene);
  await scene.capture('explore-location-denied');
}

export async function captureExploreFilters(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp();
  await pressButton(scene, 'explore.filters.title');
  await toggleCheckbox(scene, 'common.categories.music');
  await toggleCheckbox(scene, 'common.categories.culture');
  await captureSheet(scene, 'explore-filters');

  await page.getByText(t('explore.filters.chooseDates')).click();
  await pressButton(scene, 'explore.calendar.nextMonth');
  await page.getByRole('button').getByText('3', { exact: true }).click();
  await page.getByRole('button').getByText('18', { exact: true }).click();
  await captureSheet(scene, 'explore-filters-calendar');

  const priceInput = page.getByRole('textbox', { name: t('explore.filters.maxPrice') });
  await priceInput.fill('8,5,0');
  await applyFilters(scene);
  await scrollDown(scene, 2000);
  await captureSheet(scene, 'explore-filters-price-error');

  await priceInput.fill('18,50');
  await applyFilters(scene);
  await priceInput.waitFor({ state: 'detached' });
  await capture('explore-filtered');

  const name = t('explore.filters.activeLabel', { count: 3 });
  await page.getByRole('button', { name }).click();
  await priceInput.waitFor({ state: 'attached' });
  await captureSheet(scene, 'explore-filters-reopened');
}

export async function captureExploreFaults(scene) {
  const { page, openApp, capture, t } = scene;
  const pendingRoutes = [];
  await page.route(SEARCH_URL_PATTERN, (route) => pendingRoutes.push(route));
  await openApp();
  await page.getByText(t('common.myLocation')).waitFor();
  await capture('explore-loading');

  await Promise.all(pendingRoutes.splice(0).map((route) => route.abort()));
  await page.getByText(t('common.loadFailed')).waitFor();
  await capture('explore-error');

  await page.unroute(SEARCH_URL_PATTERN);
  await page.context().setOffline(true);
  await capture('explore-offline-no-cache');

  await page.context().setOffline(false);
  await waitForCards(scene);
  await page.route(SEARCH_URL_PATTERN, (route) => pendingRoutes.push(route));
  await page.reload();
  await waitForCards(scene);
  await capture('explore-cached');

  await Promise.all(pendingRoutes.splice(0).map((route) => route.abort()));
  await page.getByText(t('explore.updateFailed')).waitFor();
  await capture('explore-refresh-error');

  await page.unroute(SEARCH_URL_PATTERN);
  await page.context().setOffline(true);
  await capture('explore-offline');

  await getFirstCard(scene).click();
  await capture('explore-offline-detail');
  await pressButton(scene, 'common.back');
  await waitForCards(scene);

  await scrollDown(scene, 10_000);
  await capture('explore-offline-end');

  await selectShortcut(scene, 'today');
  await capture('explore-offline-changed-query');
}

export async function captureExploreOngoing(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp();
  await pressButton(scene, 'explore.filters.title');
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height / 2 } });
  await applyFilters(scene);

  const ongoingToggle = page.getByText(t('explore.ongoingDetail'));
  await ongoingToggle.waitFor();
  await capture('explore-ongoing-collapsed');

  await ongoingToggle.click();
  await capture('explore-ongoing-expanded');
}

/** A city, a town and a rural area. Most telling with a real agenda, given by --agenda. */
export async function captureExploreTowns(scene) {
  const { openApp, capture } = scene;
  for (const townName of ['Barcelona', 'Girona', 'Tremp']) {
    const { lat, lng } = findTown(townName);
    await openApp({ locationOptions: { coordinates: { lat, lng } } });
    await selectShortcut(scene, 'weekend');
    await waitForResults(scene);
    await capture(`explore-${townName.toLowerCase()}`);
  }
}
