import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { TextInput } from 'react-native';

import {
  openSignIn,
  requestReset,
  signInWithEmail,
  submitSignIn,
  submitSignUp,
  waitUntilSignInCloses,
} from '../testing/authActions.js';
import {
  assignProviderUser,
  buildNewUser,
  createUniqueEmail,
  listOobCodes,
  respondWithAuthError,
} from '../testing/authEmulator.js';
import { expectText } from '../testing/expectText.js';
import { getNativeModuleMock } from '../testing/getNativeModuleMock.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { fillField, pressButton, pressControl } from '../testing/userActions.js';

const { backend, phone } = setUpFlow();

const getProvider = (name) => phone.dependencies.identityProviders[name];

async function launchSignIn(options) {
  await phone.launchApp(options);
  await openSignIn();
}

async function createDisabledMember() {
  const { id } = await backend.createMember();
  return backend.auth.updateUser(id, { disabled: true });
}

describe('e-mail forms', () => {
  test('signs in with an address that has spaces and capitals', async () => {
    const user = await backend.createMember();
    await launchSignIn();

    await signInWithEmail({ ...user, email: ` ${user.email.toUpperCase()} ` });

    await expectText(user.email);
  });

  test.each([
    ['a wrong password', () => backend.createMember()],
    ['an unknown address', buildNewUser],
    ['a disabled account', createDisabledMember],
  ])('shows the same error for %s', async (description, createUser) => {
    const { email } = await createUser();
    await launchSignIn();

    await submitSignIn({ email, password: 'wrong-password' });

    await expectText(/^The e-mail or password isn’t right/);
  });

  test('confirms a reset also for an unknown address', async () => {
    await launchSignIn();

    await requestReset(createUniqueEmail());

    await expectText(/has an account, a link is on its way/);
  });

  test('reports an address in use at sign-up', async () => {
    const { email } = await backend.createMember();
    await launchSignIn();

    await submitSignUp({ ...buildNewUser(), email });

    await expectText('This address already has an account.');
  });

  test('refuses a weak password without calling the service', async () => {
    await launchSignIn();

    await submitSignUp({ ...buildNewUser(), password: 'festa' });

    await expectText('Use at least 8 characters.');
    expect(phone.network.getRequests('accounts:signUp')).toEqual([]);
  });

  test('reports too many attempts', async () => {
    respondWithAuthError(phone.network, 'signInWithPassword', {
      message: 'TOO_MANY_ATTEMPTS_TRY_LATER',
    });
    await launchSignIn();

    await submitSignIn(buildNewUser());

    await expectText(/Too many attempts/);
  });

  test('sign-up stores the name and language, and sends one verification e-mail', async () => {
    const newUser = buildNewUser();
    await launchSignIn();

    await submitSignUp(newUser);

    await expectText(`We’ve sent a verification link to ${newUser.email}.`);
    await waitFor(async () => {
      const { docs } = await backend.db.collection('users').get();
      expect(docs[0].data()).toMatchObject({ displayName: 'Laia Roca', language: 'en' });
    });
    expect(await listOobCodes(newUser.email, 'VERIFY_EMAIL')).toHaveLength(1);
  });
});

describe('form controls', () => {
  test('carries the address between the three forms', async () => {
    await launchSignIn();
    await fillField('E-mail', 'anna@example.cat');

    for (const buttonName of ['Forgot your password?', 'Back', 'Create an account']) {
      await pressButton(buttonName);
      expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('anna@example.cat');
    }
  });

  test('gives each input its autofill hint and return key', async () => {
    const getHints = (label) => {
      const { autoComplete, returnKeyType } = screen.getByLabelText(label).props;
      return `${autoComplete} ${returnKeyType}`;
    };
    await launchSignIn();
    expect(['E-mail', 'Password'].map(getHints)).toEqual(['email next', 'current-password go']);

    await pressButton('Create an account');
    expect(['Name', 'Password'].map(getHints)).toEqual(['name next', 'new-password go']);
  });

  test('the next key focuses the next input, also after a change of form', async () => {
    await launchSignIn();
    await pressButton('Create an account');
    const focusedInputs = TextInput.prototype.focus.mockClear().mock.contexts;

    await fireEventAsync(screen.getByLabelText('E-mail'), 'submitEditing');

    await waitFor(() => expect(focusedInputs.at(-1).props['aria-label']).toBe('Password'));
  });

  test('opens the terms from sign-up', async () => {
    const { openBrowserAsync } = getNativeModuleMock('ExpoWebBrowser');
    await launchSignIn();
    await pressButton('Create an account');

    await pressControl('link', 'Terms of use');

    expect(openBrowserAsync.mock.lastCall[0]).toBe(`${backend.baseUrl}/terms?lang=en`);
  });

  test('shows and hides the password', async () => {
    await launchSignIn();

    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);

    await pressButton('Hide password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });
});

describe('slow or missing network', () => {
  test('sends one request for a double submit', async () => {
    const releaseResponses = phone.network.delayResponses('signInWithPassword');
    await launchSignIn();

    await submitSignIn(await backend.createMember());
    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
    expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
    releaseResponses();

    await waitUntilSignInCloses();
    expect(phone.network.getRequests('signInWithPassword')).toHaveLength(1);
  });

  test('offers Retry when offline', async () => {
    const user = await backend.createMember();
    await launchSignIn();
    await phone.setOnline(false);
    await submitSignIn(user);
    await expectText(/No connection/);

    await phone.setOnline(true);
    await pressButton('Retry');

    await expectText('Anna Puig');
  });

  test('Retry finishes a sign-up whose response was lost', async () => {
    const restoreNetwork = phone.network.dropResponses('accounts:signUp');
    await launchSignIn();
    await submitSignUp(buildNewUser());
    await expectText(/No connection/);

    restoreNetwork();
    await pressButton('Retry');

    await expectText(/We’ve sent a verification link/);
    await expectText('Laia Roca');
  });

  test('offers Retry when the service hangs', async () => {
    const releaseResponses = phone.network.delayResponses('signInWithPassword');
    await launchSignIn({ requestTimeoutMs: 50 });

    await submitSignIn(buildNewUser());

    await expectText('The server is taking too long to answer.');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    releaseResponses();
  });
});

describe('identity providers', () => {
  test('shows a refusal, and no message after a cancellation', async () => {
    await launchSignIn();

    getProvider('google').outcome = 'refused';
    await pressButton('Continue with Google');
    await expectText(/Google didn’t complete the sign-in/);

    getProvider('google').outcome = 'cancelled';
    await pressButton('Continue with Google');
    await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  test('reports a disabled account, whose owner the provider has identified', async () => {
    assignProviderUser(getProvider('google'), { email: (await createDisabledMember()).email });
    await launchSignIn();

    await pressButton('Continue with Google');

    await expectText(/This account has been disabled/);
  });

  test('uses the system button where Apple has one', async () => {
    assignProviderUser(Object.assign(getProvider('apple'), { hasNativeButton: true }));
    await launchSignIn();

    await fireEventAsync.press(screen.UNSAFE_getByType(AppleAuthenticationButton));

    await expectText('Become an organiser');
  });

  test('links a provider to the account that has its address', async () => {
    const user = await backend.createMember();
    assignProviderUser(getProvider('google'), { email: user.email, email_verified: false });
    await launchSignIn();
    await pressButton('Continue with Google');
    await expectText('One more step to link Google');

    await fillField('Password', user.password);
    await pressButton('Sign in');

    await expectText('You can now sign in with Google too.');
    const { providerData } = await backend.auth.getUser(user.id);
    expect(providerData.map(({ providerId }) => providerId)).toEqual(['password', 'google.com']);
  });

  test('keeps the name that Apple sent with a failed attempt, and its hidden address', async () => {
    assignProviderUser(getProvider('apple'), {
      email: createUniqueEmail('privaterelay.appleid.com'),
    });
    const restoreNetwork = phone.network.failRequests('signInWithIdp');
    await launchSignIn();
    await pressButton('Continue with Apple');
    await expectText(/No connection/);
    restoreNetwork();

    await launchSignIn();
    await pressButton('Continue with Apple');

    await expectText('Become an organiser');
    await expectText('Pau Ferrer');
    await expectText('Hidden by Apple');
  });
});
