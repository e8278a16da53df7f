import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updateProfile,
} from 'firebase/auth';

import { runWithTimeout } from '../../common/utils/runWithTimeout.js';
import { showToast } from '../../common/utils/showToast.js';
import { isWrongCredentialsError } from '../utils/authErrors.js';

export function signInWithPassword({ auth, session }, { email, password }, signal) {
  return session.signIn(() => signInWithEmailAndPassword(auth, email, password), signal);
}

/** An attempt that timed out may have created the account, so a matching password signs in. */
async function createOrResumeAccount(auth, { email, password }) {
  try {
    return await createUserWithEmailAndPassword(auth, email, password);
  } catch (signUpError) {
    if (signUpError.code !== 'auth/email-already-in-use') throw signUpError;
    return signInWithEmailAndPassword(auth, email, password).catch((signInError) => {
      throw isWrongCredentialsError(signInError) ? signUpError : signInError;
    });
  }
}

async function sendFirstVerificationEmail({ i18n }, user, displayName) {
  try {
    // The e-mail greets the user by the name in their Firebase profile.
    await updateProfile(user, { displayName });
    await sendEmailVerification(user);
    showToast(i18n.t('auth.verificationSent', { email: user.email }));
  } catch (error) {
    console.warn('Failed to send the verification e-mail', error);
    showToast(i18n.t('auth.verificationFailed'), { tone: 'warning' });
  }
}

/** Resolves once the user is signed in. The name and the e-mail are sent in the background. */
export async function signUpWithPassword(services, { displayName, ...credentials }, signal) {
  const { auth, session, account } = services;
  const user = await session.signIn(() => createOrResumeAccount(auth, credentials), signal);
  if (!user.displayName) {
    account.queueChanges({ displayName });
    sendFirstVerificationEmail(services, user, displayName);
  }
  return user;
}

/** Resolves whether or not the address has an account. */
export async function requestPasswordReset({ auth, requestTimeoutMs }, email) {
  try {
    await runWithTimeout(requestTimeoutMs, () => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
