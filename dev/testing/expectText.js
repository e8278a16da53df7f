import { screen } from '@testing-library/react-native';

/** Waits until exactly one visible element matches the string or regular expression. */
export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
