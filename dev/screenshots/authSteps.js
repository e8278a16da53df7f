import { randomUUID } from 'node:crypto';

import { fillField, openTab, pressButton } from './userSteps.js';

export async function openSignIn(scene) {
  await openTab(scene, 'account');
  await pressButton(scene, 'auth.signIn.submit');
}

/** Waits for the translated text, and scrolls it into view. */
export function scrollToText({ page, t }, key, replacements) {
  const text = page.getByText(t(key, replacements)).filter({ visible: true });
  return text.last().scrollIntoViewIfNeeded();
}

export async function submitCredentials(scene, mode, { email, password }) {
  await fillField(scene, 'auth.fields.email', email);
  await fillField(scene, 'auth.fields.password', password);
  await pressButton(scene, `auth.${mode}.submit`);
}

/** Presses the button of a fake provider, which answers as a new user with these claims. */
export async function continueWith(
  { page, t },
  providerName,
  { outcome = 'authorised', ...claims },
) {
  await page.evaluate(
    ([name, state]) =>
      void Object.assign(globalThis.previewDependencies.identityProviders[name], state),
    [providerName, { outcome, claims: { sub: randomUUID(), ...claims } }],
  );
  const name = t('auth.continueWith', { provider: t(`auth.providers.${providerName}`) });
  await page.getByRole('button', { name }).click();
}

export function pressFirstFavourite({ page, t }) {
  const name = new RegExp(t('favourites.addNamed', { title: '.+' }));
  return page.getByRole('button', { name }).first().click();
}
