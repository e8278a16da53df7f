import { pressButton } from './userSteps.js';

export async function openResultsMap(scene) {
  await pressButton(scene, 'explore.showMap');
  await scene.page.getByTestId('map').waitFor();
}

export function openMapPicker({ page, t }) {
  return page.getByRole('button', { name: t('explore.origin.label', { name: '' }) }).click();
}

export function searchPlace({ page, t }, searchText) {
  return page.getByRole('searchbox', { name: t('map.picker.search') }).fill(searchText);
}

export async function chooseFirstSuggestion(scene, searchText) {
  await searchPlace(scene, searchText);
  const list = scene.page.getByRole('list', { name: scene.t('map.picker.suggestions') });
  await list.getByRole('button').first().click();
}

/** Drags from the centre of the locator's element by `{ x, y }` points. */
export async function dragElement(locator, { x, y }) {
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const { mouse } = locator.page();
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y);
  await mouse.up();
}
