import { createApiClient } from '../../common/services/createApiClient.js';
import { runWithTimeout } from '../../common/utils/runWithTimeout.js';
import { revokeAppleTokens } from './revokeAppleTokens.js';

function findAppleSubject({ providerData }) {
  return providerData.find(({ providerId }) => providerId === 'apple.com')?.uid;
}

/**
 * Returns `deleteAccount({ shouldSkipRevocation })`, which resumes its own interrupted calls and
 * resolves only when the server confirms the deletion. Apple requires the revocation of its tokens
 * where that is possible, and the deletion in any case.
 */
export function createAccountDeletion(services) {
  const { apiClient, session, requestTimeoutMs } = services;
  let handledAppleSubject = null;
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

  async function revokeAppleTokensOnce(shouldSkipRevocation) {
    const subject = await runWithTimeout(requestTimeoutMs, () =>
      session.runAsUser(findAppleSubject),
    );
    if (!subject || subject === handledAppleSubject) return;
    if (!shouldSkipRevocation) await revokeAppleTokens(services, subject);
    handledAppleSubject = subject;
  }

  return async function deleteAccount({ shouldSkipRevocation }) {
    if (session.store.getState().user) await revokeAppleTokensOnce(shouldSkipRevocation);
    await requestDeletion();
    await session.signOut();
  };
}
