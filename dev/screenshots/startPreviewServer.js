import { setTimeout } from 'node:timers/promises';

import { isPortBusy, METRO_PORT } from '../scripts/ports.js';
import { runExpo } from '../scripts/runExpo.js';

const POLL_INTERVAL_MS = 250;
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

/** Returns the function that stops Metro. The subprocess is a promise that settles on exit. */
async function startMetro() {
  const metro = runExpo('dev', ['start', '--localhost', `--port=${METRO_PORT}`], {
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reject: false,
  });
  while (!(await isPortBusy(METRO_PORT))) {
    if (metro.exitCode !== null) throw new Error(`expo start failed: ${(await metro).stderr}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return () => metro.kill();
}

async function fetchBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const bundle = await response.text();
  if (!response.ok) throw new Error(`The preview failed to bundle: ${bundle.slice(0, 2000)}`);
  return bundle;
}

/** Returns `{ url, bundle, stop }`. Uses the Metro server of `npm run dev` if it is running. */
export async function startPreviewServer() {
  const stopMetro = (await isPortBusy(METRO_PORT)) ? null : await startMetro();
  return { url: PREVIEW_URL, bundle: await fetchBundle(), stop: () => stopMetro?.() };
}
