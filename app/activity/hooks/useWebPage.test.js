import { act, renderHook } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import useWebPage from './useWebPage.js';

const mockNavigation = { goBack: jest.fn() };

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: () => {},
  useNavigation: () => mockNavigation,
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

let hookResult;

const getWebViewProps = () => hookResult.current.webViewProps;
const requestLoad = (url) => getWebViewProps().onShouldStartLoadWithRequest({ url });
const openWindow = (targetUrl) => getWebViewProps().onOpenWindow({ nativeEvent: { targetUrl } });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  hookResult = renderHook(() => useWebPage('https://example.cat/fira')).result;
});

test.each([
  ['the same window', requestLoad],
  ['a new window', openWindow],
])('a link in %s opens the mail app, and no other app', (name, followLink) => {
  followLink('example-app://open');
  followLink('mailto:a@example.cat');

  expect(Linking.openURL.mock.calls).toEqual([['mailto:a@example.cat']]);
});

test('a page in a new window opens in the browser', () => {
  openWindow('about:blank');
  openWindow('https://example.cat/entrades');

  expect(openBrowserAsync.mock.calls).toEqual([
    ['https://example.cat/entrades', expect.anything()],
  ]);
});

test('a first page that redirects to http closes the screen', () => {
  expect(requestLoad('http://example.cat/fira')).toBe(false);

  expect(openBrowserAsync).toHaveBeenCalledTimes(1);
  expect(mockNavigation.goBack).toHaveBeenCalledTimes(1);
});

test('an http link of a loaded page keeps the screen', () => {
  act(() => getWebViewProps().onLoad());

  requestLoad('http://example.cat/programa');

  expect(openBrowserAsync).toHaveBeenCalledTimes(1);
  expect(mockNavigation.goBack).not.toHaveBeenCalled();
});

test('reloadPage loads the page that failed, not the first one', () => {
  act(() => getWebViewProps().onNavigationStateChange({ url: 'https://example.cat/programa' }));
  act(() => getWebViewProps().onError());

  act(() => hookResult.current.reloadPage());

  expect(getWebViewProps().source).toEqual({ uri: 'https://example.cat/programa' });
});
