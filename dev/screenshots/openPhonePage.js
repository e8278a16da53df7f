// An iPhone SE of 320 points, and an iPhone with a notch and a home bar for any other width.
const SMALL_PHONE = { height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = { height: 844, insets: { top: 47, bottom: 34 } };
const ACTION_TIMEOUT_MS = 30_000;

/** Returns a Playwright page of phone size, in a context of its own. */
export async function openPhonePage(browser, { width, language }) {
  const { height, insets } = width <= 320 ? SMALL_PHONE : REGULAR_PHONE;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: language,
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}
