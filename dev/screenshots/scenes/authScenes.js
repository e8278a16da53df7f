import {
  continueWith,
  openSignIn,
  pressFirstFavourite,
  scrollToText,
  submitCredentials,
} from '../authSteps.js';
import { fillField, openTab, pressButton } from '../userSteps.js';

export async function captureAuthForms(scene) {
  const { capture, backend } = scene;
  const user = await backend.createMember();
  await scene.openApp();
  await openSignIn(scene);
  await capture('auth-sign-in');

  await pressButton(scene, 'auth.signIn.submit');
  await capture('auth-sign-in-invalid');

  await submitCredentials(scene, 'signIn', { ...user, password: 'wrong-password' });
  await scrollToText(scene, 'validation.wrongCredentials');
  await capture('auth-wrong-password');

  await pressButton(scene, 'auth.signIn.forgotPassword');
  await capture('auth-reset');

  await pressButton(scene, 'auth.reset.submit');
  await scrollToText(scene, 'auth.reset.sentTitle');
  await capture('auth-reset-sent');

  await pressButton(scene, 'auth.signIn.switchAction');
  await capture('auth-sign-up');

  await pressButton(scene, 'auth.fields.showPassword');
  await submitCredentials(scene, 'signUp', { email: 'anna@', password: 'festa' });
  await capture('auth-sign-up-invalid');

  await fillField(scene, 'auth.fields.displayName', user.displayName);
  await submitCredentials(scene, 'signUp', { ...user, password: 'festa-major' });
  await scrollToText(scene, 'validation.emailInUse');
  await capture('auth-email-in-use');

  await pressButton(scene, 'common.back');
  await pressButton(scene, 'common.close');
  await openTab(scene, 'explore');
  await pressFirstFavourite(scene);
  await capture('auth-from-favourite');
}

export async function captureAuthFailures(scene) {
  const { page, capture, backend } = scene;
  const user = await backend.createMember();
  await scene.openApp({ requestTimeoutMs: 5000 });
  await openSignIn(scene);

  await continueWith(scene, 'google', { outcome: 'refused' });
  await capture('auth-provider-refused');

  await backend.auth.updateUser(user.id, { disabled: true });
  await continueWith(scene, 'google', { email: user.email, email_verified: true });
  await scrollToText(scene, 'auth.errors.accountDisabled');
  await capture('auth-disabled');

  const json = { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } };
  await page.route(/signInWithPassword/, (route) => route.fulfill({ status: 400, json }));
  await submitCredentials(scene, 'signIn', user);
  await scrollToText(scene, 'auth.errors.tooManyAttempts');
  await capture('auth-too-many-attempts');

  await page.route(/signInWithPassword/, () => {});
  await pressButton(scene, 'auth.signIn.submit');
  await capture('auth-loading');
  await scrollToText(scene, 'errors.timeout');
  await capture('auth-timeout');

  await page.context().setOffline(true);
  await pressButton(scene, 'auth.signIn.submit');
  await scrollToText(scene, 'errors.network');
  await capture('auth-offline');

  await page.context().setOffline(false);
  await backend.auth.updateUser(user.id, { disabled: false });
  await continueWith(scene, 'google', { email: user.email, email_verified: false });
  await scrollToText(scene, 'auth.link.title', { provider: 'Google' });
  await capture('auth-link');
}
