import { LIMITS } from '@cercavila/functions/domain';
import { linkWithCredential, OAuthProvider, signInWithCredential } from 'firebase/auth';

import { showToast } from '../../common/utils/showToast.js';

/** Returns the signed-in Firebase user, or null if the user cancelled. */
export async function signInWithProvider(services, providerName, signal) {
  const { auth, session, account, identityProviders } = services;
  const authorisation = await identityProviders[providerName].requestAuthorisation(services);
  if (!authorisation) return null;

  const { subject, credential } = authorisation;
  // Apple sends the name only once, so it is stored before any step that can fail.
  if (authorisation.displayName) {
    const displayName = authorisation.displayName.slice(0, LIMITS.displayNameLength.max);
    account.store.setState({ providerProfile: { subject, displayName } });
  }
  if (signal.aborted) return null;

  // Read first, because starting the session can clear the store of a previous user.
  const { providerProfile } = account.store.getState();
  const user = await session.signIn(() => signInWithCredential(auth, credential), signal);
  if (providerProfile?.subject === subject) {
    if (!user.displayName) account.queueChanges({ displayName: providerProfile.displayName });
    account.store.setState({ providerProfile: null });
  }
  return user;
}

/** Returns `{ providerName, email, credential }` if the address signs in by another method. */
export function getPendingLink(error, providerName) {
  if (error.code !== 'auth/account-exists-with-different-credential') return null;
  // Firebase accepts Apple's nonce once, so the error carries a credential that replaces it.
  const credential = OAuthProvider.credentialFromError(error);
  const email = error.customData.email?.toLowerCase();
  return email && credential ? { providerName, email, credential } : null;
}

/** Adds the provider of pendingLink to the user, unless they signed in to another address. */
export async function linkProvider({ i18n }, user, { providerName, email, credential }) {
  if (user.email !== email) return;
  const provider = i18n.t(`auth.providers.${providerName}`);
  try {
    await linkWithCredential(user, credential);
    showToast(i18n.t('auth.link.succeeded', { provider }));
  } catch (error) {
    console.warn(`Failed to link provider ${providerName}`, error);
    showToast(i18n.t('auth.link.failed', { provider }), { tone: 'warning' });
  }
}
