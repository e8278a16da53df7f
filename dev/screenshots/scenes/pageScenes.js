import assert from 'node:assert/strict';

const MARKUP_TEXT = '<img src=x onerror="document.title=1"> & <b>festa</b>';

/** Opens a page of the API, and checks that its images load and that it fits the viewport. */
async function openPage(page, url, expectedStatus = 200) {
  const response = await page.goto(url);
  assert.equal(response.status(), expectedStatus);

  const layout = await page.evaluate(() => ({
    hasBrokenImage: [...document.images].some((image) => image.naturalWidth === 0),
    overflowsViewport: document.documentElement.scrollWidth > window.innerWidth,
    hasBrowserLanguage: document.documentElement.lang === navigator.language,
  }));
  assert.deepEqual(layout, {
    hasBrokenImage: false,
    overflowsViewport: false,
    hasBrowserLanguage: true,
  });
}

export async function captureSharePages({ page, capture, backend, sample }) {
  const { id } = sample.activities.find((activity) => activity.photo);
  await openPage(page, `${backend.baseUrl}/activities/${id}`);
  assert.equal(await page.locator('.button').getAttribute('href'), `cercavila://activities/${id}`);
  await capture('page-share');

  const pastActivity = await backend.createPublishedActivity({
    title: MARKUP_TEXT,
    description: 'a'.repeat(200),
    startAt: '2026-06-23T20:00Z',
  });
  await openPage(page, `${backend.baseUrl}/activities/${pastActivity.id}`);
  assert.equal(await page.getByRole('heading').innerText(), MARKUP_TEXT);
  await capture('page-share-past');

  await openPage(page, `${backend.baseUrl}/activities/unknown`, 404);
  await capture('page-share-missing');
}

export async function captureLegalPages({ page, capture, backend }) {
  for (const pageName of ['terms', 'privacy', 'delete-account']) {
    await openPage(page, `${backend.baseUrl}/${pageName}`);
    await page.getByRole('link', { name: backend.operator.email }).waitFor();
    await capture(`page-${pageName}`);
  }
}
