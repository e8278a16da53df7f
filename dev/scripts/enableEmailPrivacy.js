import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl } from '@cercavila/functions/src/emulators.js';

/** Makes the Auth emulator hide whether an address has an account, as production does. */
export async function enableEmailPrivacy() {
  const url = `${getAuthEmulatorUrl()}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/config`;
  const response = await fetch(url, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
  if (!response.ok) throw new Error(`PATCH ${url} returned ${response.status}`);
}
