import { screen, waitFor } from '@testing-library/react-native';
import { confirmPasswordReset } from 'firebase/auth';

import { addFavourite, findCard, getRemoveFavouriteLabel } from '../testing/activityActions.js';
import {
  openSignIn,
  requestReset,
  signInWithEmail,
  submitSignIn,
  submitSignUp,
} from '../testing/authActions.js';
import { assignProviderUser, buildNewUser, listOobCodes } from '../testing/authEmulator.js';
import { expectText } from '../testing/expectText.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { openTab, pressButton } from '../testing/userActions.js';

const NEW_PASSWORD = 'gegants-i-capgrossos';

const { backend, phone } = setUpFlow();
const title = 'Ball de gegants';

async function requestFavourite() {
  await backend.createPublishedActivity({ title });
  await phone.launchApp();
  const card = await findCard(title);
  await addFavourite(title);
  return card;
}

async function signInAfterReset() {
  const { email } = await backend.createMember();
  await requestReset(email);
  const [oobCode] = await listOobCodes(email, 'PASSWORD_RESET');
  await confirmPasswordReset(phone.dependencies.auth, oobCode, NEW_PASSWORD);
  await submitSignIn({ email, password: NEW_PASSWORD });
}

async function signUp() {
  await submitSignUp(buildNewUser());
  await screen.findByText(/We’ve sent a verification link/);
}

function signInWithGoogle() {
  assignProviderUser(phone.dependencies.identityProviders.google);
  return pressButton('Continue with Google');
}

test.each([
  ['sign-in', async () => submitSignIn(await backend.createMember())],
  ['sign-up', signUp],
  ['reset', signInAfterReset],
  ['Google', signInWithGoogle],
])(
  'the pending action runs once after %s, on a list that stayed mounted',
  async (method, authenticate) => {
    const card = await requestFavourite();

    await authenticate();

    await screen.findByRole('button', { name: getRemoveFavouriteLabel(title) });
    await waitFor(async () =>
      expect((await backend.db.collection('favourites').get()).size).toBe(1),
    );
    expect(phone.network.getRequests('addFavourite')).toHaveLength(1);
    expect(card).toBeOnTheScreen();
  },
);

test('the pending action is dropped if the modal closes before the response arrives', async () => {
  const user = await backend.createMember();
  await requestFavourite();
  const releaseResponses = phone.network.delayResponses('signInWithPassword');
  await submitSignIn(user);
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await pressButton('Close');
  releaseResponses();
  await openSignIn();
  await signInWithEmail(user);

  await expectText('Become an organiser');
  expect(phone.network.getRequests('addFavourite')).toEqual([]);
});

test('a pending navigation opens the gated screen', async () => {
  await phone.launchApp();
  await openTab('Account');
  await pressButton('Send a suggestion');

  await signInWithEmail(await backend.createMember());

  expect(await screen.findByRole('heading', { name: /suggestion/i })).toBeOnTheScreen();
});
