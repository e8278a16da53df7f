import { chromium } from 'playwright-core';
import which from 'which';

import { exitWithMessage } from '../scripts/prerequisites.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    exitWithMessage(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chrome or Chromium.',
    );
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
