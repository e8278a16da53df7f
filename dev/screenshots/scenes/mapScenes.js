import { chooseFirstSuggestion, openMapPicker, openResultsMap } from '../mapSteps.js';
import { pressButton } from '../userSteps.js';

function closeSheet({ page, t }) {
  return page
    .getByRole('button', { name: t('common.close'), exact: true })
    .last()
    .click();
}

async function pressCentralMarker({ page }) {
  const markers = page.getByTestId('map').getByRole('button');
  await markers.first().waitFor();
  const distances = await markers.evaluateAll((elements) =>
    elements.map(({ offsetLeft, offsetTop }) => Math.hypot(offsetLeft, offsetTop)),
  );
  // A click would wait for ever where another marker covers the centre of this one.
  await markers.nth(distances.indexOf(Math.min(...distances))).press('Enter');
}

/** Presses clusters until one opens the sheet, which hides the markers from getByRole. */
async function openSheet(scene) {
  do {
    await pressCentralMarker(scene);
  } while ((await scene.page.getByTestId('map').getByRole('button').count()) > 0);
}

export async function captureResultsMap(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp();
  await openResultsMap(scene);
  await capture('map-results');
  await openSheet(scene);
  await capture('map-sheet');
  await closeSheet(scene);

  await openMapPicker(scene);
  await chooseFirstSuggestion(scene, 'Barcelona');
  await pressButton(scene, 'map.picker.confirm');
  await capture('map-results-city');
  await pressButton(scene, 'map.zoomIn');
  await capture('map-search-area');
  await openSheet(scene);
  await capture('map-sheet-city');
  await closeSheet(scene);

  await pressButton(scene, 'map.results.searchArea');
  await page.getByRole('checkbox', { name: t('common.categories.culture') }).click();
  await capture('map-category');
}

export async function captureResultsMapStates(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp();
  const markersRequest = new Promise((resolve) =>
    page.route('**/searchMarkers', resolve, { times: 1 }),
  );
  await openResultsMap(scene);
  await capture('map-loading');
  await (await markersRequest).abort();
  await capture('map-error');
  await pressButton(scene, 'common.retry');

  const activitiesRequest = new Promise((resolve) =>
    page.route('**/getActivities', resolve, { times: 1 }),
  );
  await openSheet(scene);
  await capture('map-sheet-loading');
  await (await activitiesRequest).abort();
  await capture('map-sheet-error');
  await closeSheet(scene);

  await page.context().setOffline(true);
  await capture('map-offline');
  await page.context().setOffline(false);
  await page.getByRole('searchbox').fill('zzzz');
  await page.getByText(t('map.results.empty')).waitFor();
  await capture('map-empty');
}
