import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the enabled control with this accessible name, and presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export function openTab(name) {
  return pressControl(/^(button|tab)$/, name);
}

/** Waits for the input with this label, and replaces its text. */
export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
