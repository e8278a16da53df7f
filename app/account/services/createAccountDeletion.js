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
  const { apiClient, session, identityProviders, requestTimeoutMs } = services;
  let revokedAppleSubject = null;
  let lastIdToken = null;

  async function requestDeletion() {
    try {
      lastIdToken = await runWithTimeout(requestTimeoutMs, () => session.getIdToken());
      await apiClient.callAsMember('deleteAccount');
    } catch (error) {
      if (error.status !== 401 || !lastIdToken) throw error;
      // The session also lapses when an earlier call has deleted the account. Given the last token,
      // the server answers 200 in that case, and 401 if the session was only revoked.
      const lapsedSession = { getCachedIdToken: () => lastIdToken };
      await createApiClient({ ...services, session: lapsedSession }).callPublic('deleteAccount');
    }
  }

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
    await requestDeletion();
    await session.signOut();
    return true;
  };
}
