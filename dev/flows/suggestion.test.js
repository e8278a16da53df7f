import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { signInWithEmail } from '../testing/authActions.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { fillField, openTab, pressButton } from '../testing/userActions.js';

const MESSAGE = 'Please add the agenda of Tremp.';
const CONFIRMATION = /We’ve received your suggestion/;

const { backend, phone } = setUpFlow();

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

  expect(await screen.findByText('Use 10 to 2,000 characters.')).toBeOnTheScreen();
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

  expect(await screen.findByText('Try again tomorrow')).toBeOnTheScreen();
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
