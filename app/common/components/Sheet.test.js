import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { createStore } from 'zustand';

import { createI18n } from '../i18n/createI18n.js';
import Sheet from './Sheet.js';

// The library's mock has no portal. Without layout events, the real sheet mounts but never opens.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet'));
jest.mock('react-native-reanimated', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  return { ...mock, makeMutable: mock.useSharedValue, useReducedMotion: () => false };
});
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: jest.requireActual('react').useEffect,
  useIsFocused: () => true,
}));
jest.useFakeTimers();

const i18n = createI18n(createStore(() => ({ selectedLanguage: 'en' })));

afterEach(() => jest.restoreAllMocks());

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </I18nextProvider>
  );
}

function renderSheet() {
  const onDismiss = jest.fn();
  render(
    <Sheet onDismiss={onDismiss}>
      <View aria-label="Content" />
    </Sheet>,
    { wrapper: Providers },
  );
  act(() => jest.runOnlyPendingTimers());
  return { onDismiss, content: screen.getByLabelText('Content') };
}

test('unmounting before the sheet has opened removes its content from the portal', () => {
  const { content } = renderSheet();

  screen.rerender(<View />);

  expect(content).not.toBeOnTheScreen();
});

test('unmounting does not call onDismiss, which would close a reopened sheet', () => {
  const { onDismiss } = renderSheet();

  screen.rerender(<View />);

  expect(onDismiss).not.toHaveBeenCalled();
});

test('unmounting hides the keyboard', () => {
  renderSheet();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  screen.rerender(<View />);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('Android’s back key calls onDismiss instead of leaving the screen', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onDismiss } = renderSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('VoiceOver’s escape gesture calls onDismiss', () => {
  const { content, onDismiss } = renderSheet();

  fireEvent(content, 'accessibilityEscape');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
