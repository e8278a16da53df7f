import { addDays, getMadridDay } from '@cercavila/functions/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { findCard } from './activityActions.js';
import { pickPlace } from './mapActions.js';
import { createPickedImage } from './photoHelpers.js';
import { fillField, openTab, pressButton, pressControl } from './userActions.js';

/** Also waits for the editor to close after a save. */
export function waitForMyActivities() {
  return screen.findByRole('heading', { name: 'My activities' });
}

export async function openMyActivities() {
  await openTab('Account');
  await pressButton('My activities');
  await waitForMyActivities();
}

/** Opens an empty editor from any tab. */
export async function openNewActivity() {
  await openMyActivities();
  await pressButton('Create an activity');
}

/** Opens the editor of a row of My activities. */
export async function editActivity(title) {
  await fireEventAsync.press(await findCard(title));
}

/** Waits for the row of My activities with this title and status, such as `Draft`. */
export function findOwnActivity(title, statusLabel) {
  return findCard(`${title}, ${statusLabel}`);
}

/** @param {'Start' | 'End'} fieldLabel */
export async function pickDateTime(fieldLabel, { day, time }) {
  if (day) {
    await pressButton(`${fieldLabel} date`);
    await fillField('YYYY-MM-DD', day);
    await pressButton('Done');
  }
  if (time) {
    await pressButton(`${fieldLabel} time`);
    await fillField('HH:mm', time);
    await pressButton('Done');
  }
}

export async function setFree(isFree) {
  await fireEventAsync(await screen.findByRole('switch', { name: 'Free' }), 'valueChange', isFree);
}

/** Fills what publishing requires: a free concert on the day after `now`, 15 km from REGION_CENTRE. */
export async function fillRequiredFields({ title, now }) {
  await fillField('Title', title);
  await pressControl('radio', 'Music');
  await pickDateTime('Start', { day: addDays(getMadridDay(now), 1) });
  await pressButton('Find the address');
  await pickPlace('Plaça de la Fira, Cardona');
  await setFree(true);
}

/** Picks one of SAMPLE_IMAGES, such as `heic` or `smallPng`, without waiting for the result. */
export async function pickPhoto(phone, sampleName, sourceLabel = 'Library') {
  const { fileSystem, imagePicker } = phone.dependencies;
  imagePicker.state.image = await createPickedImage(fileSystem, sampleName);
  await pressButton(sourceLabel);
}

export async function waitUntilPhotoSettles() {
  await screen.findByLabelText('Photo of the activity');
  await waitFor(() => expect(screen.queryAllByLabelText(/ the photo…$/).length).toBe(0));
}

/** Picks one of SAMPLE_IMAGES, and waits until its upload has ended. */
export async function attachPhoto(phone, sampleName, sourceLabel) {
  await pickPhoto(phone, sampleName, sourceLabel);
  await waitUntilPhotoSettles();
}

/** Presses `Save draft`, `Publish` or `Save changes`, and waits until the editor has closed. */
export async function submitActivity(buttonLabel) {
  await pressButton(buttonLabel);
  await waitForMyActivities();
}

/** Returns the first page of the organiser's activities on the server. */
export async function getStoredActivities(backend, organiser) {
  return (await backend.callRoute('listOwnActivities', {}, organiser)).body.items;
}
