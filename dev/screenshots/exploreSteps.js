export const SEARCH_URL_PATTERN = '**/searchActivities';

export function getFirstCard({ page, t }) {
  return page
    .getByLabel(t('explore.results'))
    .getByRole('button', { name: /\d\skm, / })
    .first();
}

export function waitForCards(scene) {
  return getFirstCard(scene).waitFor();
}

/** Waits for a search that can have no matches, as the weekend has on a Sunday night. */
export function waitForResults({ page }) {
  return page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

/** The button's label ends with the count of matches. */
export function applyFilters({ page, t }) {
  return page.getByRole('button', { name: t('explore.filters.apply') }).click();
}

export function selectShortcut({ page, t }, dateShortcut) {
  const name = t(`explore.shortcuts.${dateShortcut}`);
  return page.getByRole('radio', { name, exact: true }).click();
}

export function toggleCheckbox({ page, t }, labelKey) {
  return page.getByRole('checkbox', { name: t(labelKey) }).click();
}

export async function scrollDown({ page }, deltaY) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, deltaY);
}

/** To reach a control, Playwright also scrolls the sheet's clipping container, as no phone does. */
export async function captureSheet({ page, capture }, name) {
  await page.locator('div').evaluateAll((elements) => {
    for (const element of elements) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
  await capture(name);
}
