import { waitFor } from '@testing-library/react-native';

import { getListedTitles } from './exploreActions.js';
import { setUpFlow } from './setUpFlow.js';

/** Returns activities titled "Activity 0" and so on, in the order of the list. */
export function buildSeries(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Activity ${index}`,
    distanceKm: 1 + index / 10,
    ...fields,
  }));
}

/** Returns the result of setUpFlow, and helpers that publish activities and reach the storage. */
export function setUpExploreFlow() {
  const { backend, phone } = setUpFlow();

  async function launchWithActivities(activities, launchOptions) {
    await backend.createPublishedActivities(activities);
    await phone.launchApp(launchOptions);
  }

  async function launchAndList(activities) {
    await launchWithActivities(activities);
    await waitFor(() => expect(getListedTitles()).not.toEqual([]));
  }

  function writeStoredState(name, state) {
    phone.dependencies.storage.entries.set(
      `cercavila.${name}`,
      JSON.stringify({ version: 1, state }),
    );
  }

  function readStoredJson(name) {
    return phone.dependencies.storage.entries.get(`cercavila.${name}`);
  }

  return { backend, phone, launchWithActivities, launchAndList, readStoredJson, writeStoredState };
}
