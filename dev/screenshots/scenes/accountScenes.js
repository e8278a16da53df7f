import { randomUUID } from 'node:crypto';

import { continueWith, pressFirstFavourite, scrollToText } from '../authSteps.js';
import { fillField, openTab, pressButton } from '../userSteps.js';

async function confirmDeletion(scene) {
  await scene.page.getByRole('textbox', { name: 'DELETE' }).fill('DELETE');
  await pressButton(scene, 'account.deletion.submit');
}

export async function captureAccountVisitor(scene) {
  const { page, openApp, capture } = scene;
  await openApp();
  await openTab(scene, 'account');
  await capture('account-visitor');

  await pressButton(scene, 'auth.signIn.submit');
  const email = `${randomUUID().slice(0, 8)}@privaterelay.appleid.com`;
  await continueWith(scene, 'apple', { email, email_verified: true });
  await scrollToText(scene, 'account.organiser.become');
  await capture('account-apple');

  await page.evaluate(() => {
    globalThis.previewDependencies.identityProviders.apple.outcome = 'refused';
  });
  await pressButton(scene, 'account.deletion.title');
  await confirmDeletion(scene);
  await scrollToText(scene, 'account.deletion.appleFailed.action');
  await capture('account-delete-apple-failed');

  await page.context().setOffline(true);
  await scrollToText(scene, 'account.deletion.offline');
  await capture('account-delete-offline');
}

export async function captureAccountMember(scene) {
  const { page, openApp, capture, backend } = scene;
  await page.route(/getUser/, () => {});
  await openApp({ user: await backend.createMember(), requestTimeoutMs: 5000 });
  await openTab(scene, 'account');
  await capture('account-loading');
  await scrollToText(scene, 'errors.timeout');
  await capture('account-error');

  await page.unroute(/getUser/);
  await pressButton(scene, 'common.retry');
  await scrollToText(scene, 'account.organiser.become');
  await capture('account-member');

  await pressButton(scene, 'account.profile.editName');
  await capture('account-display-name');
  await fillField(scene, 'auth.fields.displayName', 'Maria del Carme Puigdomènech i Casadevall');
  await pressButton(scene, 'common.save');

  await page.route(/addFavourite/, (route) => route.abort());
  await openTab(scene, 'explore');
  await pressFirstFavourite(scene);
  await page.context().setOffline(true);
  await openTab(scene, 'account');
  await capture('account-offline');

  await pressButton(scene, 'account.signOut.action');
  await capture('account-sign-out-question');
}

export async function captureAccountDeletion(scene) {
  const { page, openApp, capture, backend } = scene;
  const user = await backend.createOrganiser();
  await backend.auth.updateUser(user.id, { emailVerified: true });
  await openApp({ user, requestTimeoutMs: 5000 });
  await openTab(scene, 'account');
  await scrollToText(scene, 'account.organiser.activities');
  await capture('account-organiser');

  await pressButton(scene, 'account.deletion.title');
  await capture('account-delete');

  await page.route(/deleteAccount/, () => {});
  await confirmDeletion(scene);
  await capture('account-delete-pending');
  await scrollToText(scene, 'account.deletion.unfinished');
  await capture('account-delete-unfinished');

  const json = { error: { code: 'unauthenticated' } };
  await page.route(/deleteAccount/, (route) => route.fulfill({ status: 401, json }));
  await pressButton(scene, 'common.retry');
  await scrollToText(scene, 'account.deletion.sessionEnded');
  await capture('account-delete-session-ended');

  await pressButton(scene, 'common.back');
  await capture('account-session-ended');

  await page.getByText(scene.t('errors.unauthenticated')).waitFor({ state: 'hidden' });
  await scrollToText(scene, 'account.dataRemoval.action');
  await capture('account-data-removal');
}
