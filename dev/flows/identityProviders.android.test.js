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
