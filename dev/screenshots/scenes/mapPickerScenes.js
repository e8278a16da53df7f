import { MAX_ZOOM, MIN_ZOOM } from '@cercavila/app/map/utils/tileSet.js';

import { chooseFirstSuggestion, dragElement, openMapPicker, searchPlace } from '../mapSteps.js';
import { pressButton } from '../userSteps.js';

export async function captureLocationPicker(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp({ locationOptions: { isGranted: false } });
  await openMapPicker(scene);
  await page.getByTestId('map').waitFor();
  await capture('picker-initial');
  await pressButton(scene, 'map.picker.locate');
  await capture('picker-location-denied');

  await searchPlace(scene, 'sant c');
  await capture('picker-suggestions');
  await chooseFirstSuggestion(scene, 'Carrer de la Mar 12, Vilanova i la Geltrú');
  await capture('picker-address');
  await dragElement(page.getByAltText(t('map.picker.pin')), { x: 70, y: -90 });
  await dragElement(page.getByTestId('map'), { x: -40, y: 80 });
  await capture('picker-dragged');
  await chooseFirstSuggestion(scene, '41.21562, 1.72713');
  await capture('picker-address-exact');

  await page.context().setOffline(true);
  await searchPlace(scene, 'teatre zzzz');
  await capture('picker-offline-no-match');
}

export async function captureMapTiles(scene) {
  const { page, openApp, capture, t } = scene;
  await openApp();
  const archiveRequest = new Promise((resolve) => page.route(/tiles\.zip/, resolve, { times: 1 }));
  await openMapPicker(scene);
  await capture('map-tiles-loading');
  await (await archiveRequest).abort();
  await capture('map-tiles-error');
  await pressButton(scene, 'common.retry');

  await chooseFirstSuggestion(scene, 'Sagrada Família');
  for (let zoom = MAX_ZOOM; zoom >= MIN_ZOOM; zoom -= 1) {
    await capture(`map-zoom-${zoom}`);
    if (zoom > MIN_ZOOM) await pressButton(scene, 'map.zoomOut');
  }
  await dragElement(page.getByAltText(t('map.picker.pin')), { x: 110, y: 110 });
  await capture('picker-outside-region');
}
