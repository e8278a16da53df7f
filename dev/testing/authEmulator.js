import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl } from '@cercavila/functions/src/emulators.js';
import { randomUUID } from 'expo-crypto';

/** All tests share the Auth emulator, so each account needs an address of its own. */
export function createUniqueEmail(domain = 'example.cat') {
  return `${randomUUID()}@${domain}`;
}

/** Returns the sign-up values of a user who has no account. */
export function buildNewUser() {
  return { displayName: 'Laia Roca', email: createUniqueEmail(), password: randomUUID() };
}

/** Gives a fake identity provider a new user. */
export function assignProviderUser(provider, claims) {
  Object.assign(provider.claims, { sub: randomUUID(), email: createUniqueEmail(), ...claims });
}

/** Returns the codes e-mailed to the address. requestType is PASSWORD_RESET or VERIFY_EMAIL. */
export async function listOobCodes(email, requestType) {
  const response = await fetch(
    `${getAuthEmulatorUrl()}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes
    .filter((entry) => entry.email === email && entry.requestType === requestType)
    .map(({ oobCode }) => oobCode);
}

/** Answers requests to urlPart with an error of the Auth service that the emulator cannot produce. */
export function respondWithAuthError(network, urlPart, { status = 400, message }) {
  const body = JSON.stringify({ error: { code: status, message } });
  return network.intercept(urlPart, async () => new Response(body, { status }));
}
