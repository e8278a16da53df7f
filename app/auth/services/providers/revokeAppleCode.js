const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/**
 * Has Firebase revoke the user's Apple tokens. The SDK's revokeAccessToken cannot take a code.
 * A code of the website is bound to its redirectUri, and one of the iOS sheet to bundleId.
 */
export async function revokeAppleCode({ apiKey, firebaseIdToken, code, redirectUri, bundleId }) {
  const response = await fetch(`${REVOKE_URL}?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bundleId && { 'X-Ios-Bundle-Identifier': bundleId }),
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: code,
      idToken: firebaseIdToken,
      redirectUri,
    }),
  });
  if (!response.ok) {
    throw new Error(`POST ${REVOKE_URL} returned ${response.status}: ${await response.text()}`);
  }
}
