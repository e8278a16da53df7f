import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl } from './userActions.js';

export async function openSignIn() {
  await openTab('Account');
  await pressButton('Sign in');
}

export function waitUntilSignInCloses() {
  return waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
}

/** Fills and submits the open sign-in form, without waiting for the result. */
export async function submitSignIn({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Signs in on the open sign-in screen, and waits until it has closed. */
export async function signInWithEmail(user) {
  await submitSignIn(user);
  await waitUntilSignInCloses();
}

/** Goes from the open sign-in form to sign-up and submits it, without waiting for the result. */
export async function submitSignUp({ displayName, email, password }) {
  await pressButton('Create an account');
  await fillField('Name', displayName);
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

/** Requests a reset link, which leads back to the sign-in form. */
export async function requestReset(email) {
  await pressButton('Forgot your password?');
  await fillField('E-mail', email);
  await pressButton('Send the link');
  await screen.findByText('Check your inbox');
}

export async function signOut() {
  await openTab('Account');
  await pressButton('Sign out');
}

/** @param {'Català' | 'Español' | 'English'} languageName */
export async function selectLanguage(languageName, accountTabName = 'Account') {
  await openTab(accountTabName);
  await pressControl('radio', languageName);
}

/** Confirms the deletion of the signed-in account, without waiting for the result. */
export async function submitAccountDeletion() {
  await openTab('Account');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
}
