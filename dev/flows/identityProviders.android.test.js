import { getNativeModuleMock } from '../testing/getNativeModuleMock.js';
import { describeIdentityProviders, setUpIdentityProviders } from './describeIdentityProviders.js';

const context = setUpIdentityProviders();

describeIdentityProviders(context);

test('apple authorises on its website, through oauthCallback', async () => {
  await context.authorise('apple');

  expect(context.provider.grants[0].redirectUri).toBe(`${context.backend.baseUrl}/oauthCallback`);
});

test('apple returns null if the user cancels on its website', async () => {
  context.provider.overrides.error = 'user_cancelled_authorize';

  expect(await context.authorise('apple')).toBeNull();
});

test('google accepts a deep link that arrives after the app has resumed', async () => {
  context.prompt.isDeepLinkLate = true;

  expect(await context.authorise('google')).toMatchObject({ subject: context.provider.user.sub });
});

test('apple rejects with oauth_failed on a phone without a browser', async () => {
  const { openBrowserAsync } = getNativeModuleMock('ExpoWebBrowser');
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));

  await expect(context.authorise('apple')).rejects.toMatchObject({ code: 'oauth_failed' });
});
