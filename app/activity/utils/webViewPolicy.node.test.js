import { PermissionsAndroid, Platform } from 'react-native';

import { canOpenInWebView, getDisplayHost, getUrlHandler } from './webViewPolicy.js';

jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { PERMISSIONS: { CAMERA: 'android.permission.CAMERA' }, check: jest.fn() },
}));

test.each([
  [{ url: 'HTTPS://example.cat' }, 'webView'],
  [{ url: 'about:blank', isTopFrame: false }, 'webView'],
  [{ url: 'http://example.cat' }, 'browser'],
  [{ url: 'http://example.cat', isTopFrame: false }, 'none'],
  [{ url: 'https://example.cat/programa.PDF?v=2' }, 'browser'],
  [{ url: 'https://example.cat/programa.pdf', isTopFrame: false }, 'webView'],
  [{ url: 'mailto:hola@example.cat' }, 'system'],
  [{ url: 'tel:930000000', isTopFrame: false }, 'none'],
  [{ url: 'intent://example#Intent;end' }, 'none'],
  [{ url: 'cercavila://oauth' }, 'none'],
  [{ url: 'file:///example.html' }, 'none'],
])('the handler of %j is %s', (request, expectedHandler) => {
  expect(getUrlHandler(request)).toBe(expectedHandler);
});

test.each([
  ['https://example.cat', 'ios', true, true],
  ['http://example.cat', 'ios', false, false],
  ['https://example.cat', 'android', false, true],
  ['https://example.cat', 'android', true, false],
])(
  'canOpenInWebView(%s) on %s with camera permission %s is %s',
  async (url, platform, isCameraGranted, expectedResult) => {
    Platform.OS = platform;
    PermissionsAndroid.check.mockResolvedValue(isCameraGranted);

    expect(await canOpenInWebView(url)).toBe(expectedResult);
  },
);

test.each([
  ['https://www.example.cat/agenda?from=a@b.cat', 'example.cat'],
  ['https://example.cat@example.com/', 'example.com'],
  ['about:blank', ''],
])('the displayed host of %s is "%s"', (url, expectedHost) => {
  expect(getDisplayHost(url)).toBe(expectedHost);
});
