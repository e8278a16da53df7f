import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getCardNames } from './activityActions.js';
import { pressButton, pressControl } from './userActions.js';

const RESULTS_LABEL = 'Search results';

/** A query by role and name takes long among the Filters sheet's many buttons. */
async function pressByLabel(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export function toggleFreeOnly() {
  return pressControl('checkbox', 'Free only');
}

/** `name` is Today, This weekend, This week or Any. */
export function selectDateShortcut(name) {
  return pressControl('radio', name);
}

export function findOriginChip(originName) {
  return screen.findByRole('button', { name: `Searching near: ${originName}` });
}

export function openMapPicker() {
  return pressButton(/^Searching near: /);
}

export function openFilters() {
  return pressButton(/^Filters/);
}

export function applyFilters() {
  return pressByLabel(/^Apply/);
}

/** Opens the Filters sheet's calendar monthOffset months ahead, presses the days and applies. */
export async function applyDateRange({ monthOffset, dayNames }) {
  await openFilters();
  await pressButton(/Choose dates/);
  for (let index = 0; index < monthOffset; index += 1) await pressByLabel('Next month');
  for (const dayName of dayNames) await pressByLabel(dayName);
  await applyFilters();
}

/** Opens the Filters sheet, moves the slider and applies. */
export async function setDistance(radiusKm) {
  await openFilters();
  const event = { nativeEvent: { value: radiusKm } };
  await fireEventAsync(await screen.findByLabelText('Distance'), 'change', event);
  await applyFilters();
}

/** Returns the titles, which must have no comma, of the rendered cards. */
export function getListedTitles() {
  return getCardNames().map((name) => name.split(',')[0]);
}

/** Waits until the rendered cards have exactly these titles, in any order. */
export function expectListedTitles(expectedTitles) {
  return waitFor(() => expect(getListedTitles().sort()).toEqual([...expectedTitles].sort()));
}

/** Waits for the card with this title. In a long list, it is much faster than a query by role. */
export function expectListedTitle(title) {
  return waitFor(() => expect(getListedTitles()).toContain(title));
}

export function pullToRefresh() {
  return act(() => screen.getByLabelText(RESULTS_LABEL).props.refreshControl.props.onRefresh());
}

/** Scrolls the list to an offset. In tests its viewport is 900 points high and each row 100. */
export function scrollResultsTo(y) {
  return fireEventAsync.scroll(screen.getByLabelText(RESULTS_LABEL), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
}
