import { ApiError } from '@cercavila/functions/domain';
import { OAuthProvider } from 'firebase/auth';

/**
 * Returns a provider that answers at once, with a JSON ID token that only the Auth emulator accepts.
 * Assign its `claims`, its `outcome` (`authorised`, `cancelled` or `refused`) or a `revocationError`.
 * `displayName` is sent with the next authorisation only, as Apple does.
 */
function createFakeProvider(providerId, { claims, displayName }) {
  const provider = {
    claims: { ...claims, email_verified: true },
    displayName,
    outcome: 'authorised',
    revocationCount: 0,
    revocationError: null,
    requestAuthorisation,
  };

  async function requestAuthorisation() {
    if (provider.outcome === 'cancelled') return null;
    if (provider.outcome === 'refused') throw new ApiError('oauth_failed', `${providerId} refused`);

    const idToken = JSON.stringify(provider.claims);
    const authorisation = {
      subject: provider.claims.sub,
      credential: new OAuthProvider(providerId).credential({ idToken }),
      displayName: provider.displayName,
      async revokeTokens() {
        if (provider.revocationError) throw provider.revocationError;
        provider.revocationCount += 1;
      },
    };
    provider.displayName = undefined;
    return authorisation;
  }

  return provider;
}

export function createFakeIdentityProviders() {
  return {
    google: createFakeProvider('google.com', {
      claims: { sub: 'fake-google-user', email: 'marta@example.cat', name: 'Marta Soler' },
    }),
    apple: createFakeProvider('apple.com', {
      claims: { sub: 'fake-apple-user', email: 'x7k2m9q4tz@privaterelay.appleid.com' },
      displayName: 'Pau Ferrer',
    }),
  };
}
