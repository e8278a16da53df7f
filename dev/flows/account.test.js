import { screen, waitFor } from '@testing-library/react-native';
import { applyActionCode } from 'firebase/auth';

import { addFavourite } from '../testing/activityActions.js';
import {
  openSignIn,
  selectLanguage,
  signInWithEmail,
  signOut,
  submitAccountDeletion,
  waitUntilSignInCloses,
} from '../testing/authActions.js';
import { assignProviderUser, listOobCodes } from '../testing/authEmulator.js';
import { expectText } from '../testing/expectText.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { fillField, openTab, pressButton } from '../testing/userActions.js';

const DELETED_MESSAGE = 'Your account has been deleted.';

const { backend, phone } = setUpFlow();

async function launchAccount(options) {
  await phone.launchApp(options);
  await openTab('Account');
}

async function launchAsMember() {
  const user = await backend.createMember();
  await launchAccount({ user });
  await screen.findByText('Become an organiser');
  return user;
}

async function readUserField({ id }, field) {
  return (await backend.db.collection('users').doc(id).get()).get(field);
}

function findStoredUserData({ id, email, displayName }) {
  const storedText = JSON.stringify([...phone.dependencies.storage.entries]);
  const userValues = [id, email, displayName, 'refreshToken', 'isFavourite'];
  return userValues.filter((value) => storedText.includes(value));
}

async function revokeSession({ id }) {
  const { authTime } = await phone.dependencies.auth.currentUser.getIdTokenResult();
  // A revocation has a resolution of one second, and applies to earlier sign-ins only.
  await waitFor(async () => {
    await backend.auth.revokeRefreshTokens(id);
    const { tokensValidAfterTime } = await backend.auth.getUser(id);
    expect(Date.parse(tokensValidAfterTime)).toBeGreaterThan(Date.parse(authTime));
  });
}

describe('session', () => {
  test('survives an offline restart, with the profile and the organiser rows', async () => {
    await launchAccount({ user: await backend.createOrganiser() });
    await expectText('My activities');
    await phone.setOnline(false);

    await launchAccount();

    await expectText('Anna Puig');
    await expectText('My activities');
  });

  test('refreshes an expired token without a message', async () => {
    await launchAsMember();
    const removeFault = phone.network.intercept('getUser', (sendRequest, options) => {
      removeFault();
      options.headers.Authorization = 'Bearer expired';
      return sendRequest();
    });

    await phone.resumeApp();

    await waitFor(() => expect(phone.network.getRequests('getUser')).toHaveLength(3));
    expect(phone.network.getRequests('securetoken')).toHaveLength(1);
    expect(screen.queryAllByText(/session has ended/)).toHaveLength(0);
  });

  test.each([
    ['revoked', revokeSession],
    ['deleted', ({ id }) => backend.auth.deleteUser(id)],
    ['disabled', ({ id }) => backend.auth.updateUser(id, { disabled: true })],
  ])('of a %s account ends with a message', async (description, invalidateAccount) => {
    await invalidateAccount(await launchAsMember());

    await phone.resumeApp();

    await expectText('Your session has ended. Please sign in again.');
    await expectText('You’ve been signed out');
  });

  test('that lapsed lets the user remove their data from storage', async () => {
    const user = await launchAsMember();
    await backend.auth.deleteUser(user.id);
    await phone.resumeApp();

    await pressButton('Remove my data from this phone');

    await expectText('Your data has been removed from this phone.');
    expect(findStoredUserData(user)).toEqual([]);
  });

  test('sign-out asks about an unsynced favourite, and leaves nothing in storage', async () => {
    const { title } = await backend.createPublishedActivity();
    const user = await launchAsMember();
    phone.network.failRequests('addFavourite');
    await openTab('Explore');
    await addFavourite(title);

    await signOut();
    await expectText('Some changes to your favourites haven’t synced yet.');
    await pressButton('Sign out anyway');

    await expectText('You’ve signed out.');
    expect(findStoredUserData(user)).toEqual([]);
  });
});

describe('profile', () => {
  test('saves a new display name, with Retry after a failure', async () => {
    const user = await launchAsMember();
    const restoreNetwork = phone.network.failRequests('updateUser');
    await pressButton('Edit name');
    await fillField('Name', ' Anna Vila ');
    await pressButton('Save');
    await expectText(/No connection/);

    restoreNetwork();
    await pressButton('Retry');

    await expectText('Anna Vila');
    expect(await readUserField(user, 'displayName')).toBe('Anna Vila');
  });

  test('keeps a typed name through the sign-in after a lapse', async () => {
    const user = await launchAsMember();
    await pressButton('Edit name');
    await fillField('Name', 'Anna Vila');
    await revokeSession(user);
    await phone.resumeApp();
    await expectText(/Your session has ended/);

    await pressButton('Save');
    await signInWithEmail(user);
    await pressButton('Save');

    await expectText('Anna Vila');
  });

  test('sends a language chosen offline after a restart and a reconnect', async () => {
    const user = await launchAsMember();
    await phone.setOnline(false);
    await selectLanguage('Español');
    await expectText('Cerrar sesión');

    await phone.launchApp();
    await phone.setOnline(true);

    await waitFor(async () => expect(await readUserField(user, 'language')).toBe('es'));
    expect(phone.dependencies.auth.languageCode).toBe('es');
  });

  test('resends the verification e-mail, and shows the result on resume', async () => {
    const { email } = await launchAsMember();
    await pressButton('Resend');
    await expectText(`We’ve sent a verification link to ${email}.`);

    const [oobCode] = await listOobCodes(email, 'VERIFY_EMAIL');
    await applyActionCode(phone.dependencies.auth, oobCode);
    await phone.resumeApp();

    await expectText('Verified');
  });
});

describe('deletion', () => {
  async function launchAsAppleUser() {
    const { apple } = phone.dependencies.identityProviders;
    assignProviderUser(apple);
    await phone.launchApp();
    await openSignIn();
    await pressButton('Continue with Apple');
    await waitUntilSignInCloses();
    await screen.findByText('Become an organiser');
    return apple;
  }

  test('is disabled until DELETE is typed', async () => {
    await launchAsMember();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('revokes the Apple tokens once, and returns to Explore after a retry', async () => {
    const apple = await launchAsAppleUser();
    const restoreNetwork = phone.network.failRequests('deleteAccount');
    await submitAccountDeletion();
    await expectText(/No connection/);

    restoreNetwork();
    await pressButton('Retry');

    await expectText(DELETED_MESSAGE);
    expect(
      await screen.findByRole('button', { name: 'Explore', selected: true }),
    ).toBeOnTheScreen();
    expect(apple.revocationCount).toBe(1);
    await expect(backend.auth.getUserByEmail(apple.claims.email)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test.each([
    ['cancels', (apple) => (apple.outcome = 'cancelled')],
    ['confirms with another Apple Account', (apple) => assignProviderUser(apple)],
  ])('deletes nothing if the user %s', async (description, changeProvider) => {
    changeProvider(await launchAsAppleUser());

    await submitAccountDeletion();

    await expectText('We couldn’t disconnect Apple');
    expect(phone.network.getRequests('deleteAccount')).toEqual([]);
  });

  test('can go on without a revocation that is refused', async () => {
    const apple = await launchAsAppleUser();
    apple.revocationError = new Error('INVALID_IDP_RESPONSE');
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await submitAccountDeletion();

    await pressButton('Delete anyway');

    await expectText(DELETED_MESSAGE);
    expect(warn).toHaveBeenCalledWith(expect.any(String), apple.revocationError);
  });

  test('says that a deletion which timed out can be resumed', async () => {
    phone.network.hangRequests('deleteAccount');
    await launchAccount({ user: await backend.createMember(), requestTimeoutMs: 50 });

    await submitAccountDeletion();

    await expectText(/The deletion hasn’t finished yet/);
  });

  test('succeeds if a retry finds the account gone and the session lapsed', async () => {
    await launchAsMember();
    const restoreNetwork = phone.network.dropResponses('deleteAccount');
    await submitAccountDeletion();
    await expectText(/No connection/);
    await phone.resumeApp();
    await expectText(/Your session has ended/);

    restoreNetwork();
    await pressButton('Retry');

    await expectText(DELETED_MESSAGE);
  });

  test('does not report a revoked session as a deletion', async () => {
    const user = await launchAsMember();
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await revokeSession(user);

    await pressButton('Delete my account');

    await expectText(/Your session ended before the deletion was confirmed/);
    expect(await readUserField(user, 'isDeleting')).toBe(false);
  });
});
