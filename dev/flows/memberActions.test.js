import { OAUTH_REDIRECT_URL } from '@cercavila/functions/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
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
import { fillField, openTab, pressButton } from '../testing/userActions.js';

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

test('the OAuth redirect, which the navigator also receives, keeps the pending action', async () => {
  await requestFavourite();

  await phone.openUrl(`${OAUTH_REDIRECT_URL}?code=4%2Fcode&state=state`);
  await signInWithGoogle();

  expect(await screen.findByLabelText(getRemoveFavouriteLabel(title))).toBeOnTheScreen();
});

test('a sign-in screen that a deep link covered closes if the user signed in meanwhile', async () => {
  const linkedActivity = await backend.createPublishedActivity({ title: 'Correfoc' });
  await requestFavourite();
  await phone.openUrl(`cercavila://activities/${linkedActivity.id}`);
  await addFavourite(linkedActivity.title);
  await signInWithGoogle();

  await pressButton('Back');

  expect(await screen.findByLabelText(getRemoveFavouriteLabel(title))).toBeOnTheScreen();
});

describe('suggestion', () => {
  const MESSAGE = 'Please add the agenda of Tremp.';
  const CONFIRMATION = /We’ve received your suggestion/;

  async function openSuggestion(user) {
    await phone.launchApp({ user });
    await openTab('Account');
    await pressButton('Send a suggestion');
  }

  async function sendMessage(message) {
    await fillField('Message', message);
    await pressButton('Send');
  }

  async function readSuggestions() {
    const { docs } = await backend.db.collection('suggestions').get();
    return docs.map((document) => document.data());
  }

  test('a visitor signs in, returns to the form and sends a suggestion', async () => {
    const member = await backend.createMember();
    await openSuggestion();

    await signInWithEmail(member);
    await fillField('Agenda link (optional)', 'tremp.cat/agenda');
    await sendMessage(MESSAGE);

    await screen.findByText(CONFIRMATION);
    expect(await readSuggestions()).toMatchObject([
      { userId: member.id, message: MESSAGE, agendaUrl: 'https://tremp.cat/agenda' },
    ]);
  });

  test('a message under 10 characters gets an inline error', async () => {
    await openSuggestion(await backend.createMember());

    await sendMessage('Hola');

    await expectText('Use 10 to 2,000 characters.');
  });

  test('a retry after a lost response stores one suggestion', async () => {
    await openSuggestion(await backend.createMember());
    const restoreResponses = phone.network.dropResponses('sendSuggestion');
    await sendMessage(MESSAGE);
    await screen.findByText(/No connection/);

    restoreResponses();
    await pressButton('Retry');

    await screen.findByText(CONFIRMATION);
    expect(await readSuggestions()).toHaveLength(1);
  });

  test('the sixth suggestion of a day shows "Try again tomorrow"', async () => {
    const member = await backend.createMember();
    for (let index = 0; index < 5; index += 1) {
      await backend.callRoute('sendSuggestion', { id: randomUUID(), message: MESSAGE }, member);
    }
    await openSuggestion(member);

    await sendMessage(MESSAGE);

    await expectText('Try again tomorrow');
  });

  test('"Keep editing" after going back keeps the typed message', async () => {
    await openSuggestion(await backend.createMember());
    await fillField('Message', MESSAGE);

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('"Discard" after going back returns to Account', async () => {
    await openSuggestion(await backend.createMember());
    await fillField('Message', MESSAGE);

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });
});
