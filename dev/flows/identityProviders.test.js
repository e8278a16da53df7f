import { describeIdentityProviders, setUpIdentityProviders } from './describeIdentityProviders.js';

const context = setUpIdentityProviders();

describeIdentityProviders(context);

test('apple authorises in the native sheet', async () => {
  await context.authorise('apple');

  expect(context.provider.grants[0].redirectUri).toBeUndefined();
});
