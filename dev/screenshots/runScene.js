import path from 'node:path';

import { openPhonePage } from './openPhonePage.js';

// Sheets, toasts and images fade in with animations that Playwright cannot observe.
const ANIMATION_DURATION_MS = 600;

/**
 * Runs one scene in one variant of `{ language, width, fontScale }`. A scene is an async function of:
 * - `openApp({ user, urlPath, locationOptions, ...dependencies })`, which loads the preview
 * - `capture(name)`, which writes a PNG
 * - `page`, `backend`, `sample` (`{ organiser, activities }`) and `t`, which translates a key
 */
export async function runScene(
  scene,
  variant,
  { browser, preview, outputDirectory, i18n, ...sceneContext },
) {
  const { language, width, fontScale } = variant;
  const page = await openPhonePage(browser, variant);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.on('console', (message) => {
    if (message.type() === 'error') console.log(`  console.error: ${message.text().slice(0, 300)}`);
  });

  async function openApp({ urlPath = '/', ...options } = {}) {
    // Every scene gets the same bundle, and no hot reload.
    await page.route(/\.bundle\?/, (route) =>
      route.fulfill({ body: preview.bundle, contentType: 'text/javascript; charset=utf-8' }),
    );
    await page.routeWebSocket(/.*/, () => {});
    const previewOptions = { apiBaseUrl: sceneContext.backend.baseUrl, fontScale, ...options };
    await page.addInitScript((value) => (globalThis.previewOptions = value), previewOptions);
    await page.goto(`${preview.url}${urlPath}`);
  }

  async function capture(name) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const filePath = path.join(
      outputDirectory,
      `${language}-${width}-x${fontScale}`,
      `${name}.png`,
    );
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }

  try {
    await scene({ ...sceneContext, page, openApp, capture, t: i18n.getFixedT(language) });
    if (pageErrors.length > 0) throw pageErrors[0];
  } catch (error) {
    await capture(`failed-${scene.name}`);
    throw pageErrors[0] ?? error;
  } finally {
    await page.close();
  }
}
