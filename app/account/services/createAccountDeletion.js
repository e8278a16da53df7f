import { ApiError } from '@cercavila/functions/domain';

import { createApiClient } from '../../common/services/createApiClient.js';
import { runWithTimeout } from '../../common/utils/runWithTimeout.js';

function findAppleSubject({ providerData }) {
  return providerData.find(({ providerId }) => providerId === 'apple.com')?.uid;
}

/**
 * Returns `deleteAccount()`, which resumes its own interrupted calls. It resolves to true only when
 * the server confirms the deletion, and to false if the user cancels Apple's confirmation.
 */
export function createAccountDeletion(services) {
  const { session, identityProviders, requestTimeoutMs } = services;
  let revokedAppleSubject = null;
  let lastIdToken = null;

  // The session lapses when the account is gone. Only the server can tell that from a revoked
  // session, and it does so by the last token that it was sent.
  const apiClient = createApiClient({
    ...services,
    session: {
      expire: session.expire,
      async getIdToken(options) {
        try {
          lastIdToken = await session.getIdToken(options);
        } catch (error) {
          if (error.status !== 401 || !lastIdToken) throw error;
        }
        return lastIdToken;
      },
    },
  });

  /** Revocation needs a fresh authorisation code. Returns false if the user cancels. */
  async function revokeAppleTokens() {
    const subject = await runWithTimeout(requestTimeoutMs, () =>
      session.runAsUser(findAppleSubject),
    );
    if (!subject || subject === revokedAppleSubject) return true;

    const authorisation = await identityProviders.apple.requestAuthorisation(services);
    if (!authorisation) return false;
    if (authorisation.subject !== subject) {
      throw new ApiError('oauth_failed', 'The authorised Apple ID is not linked to this account');
    }
    await runWithTimeout(requestTimeoutMs, async () =>
      authorisation.revokeTokens(await session.getIdToken()),
    );
    revokedAppleSubject = subject;
    return true;
  }

  return async function deleteAccount() {
    if (session.store.getState().user && !(await revokeAppleTokens())) return false;
    await apiClient.callAsMember('deleteAccount');
    await session.signOut();
    return true;
  };
}
