import { REQUEST_TIMEOUT_MS } from '@cercavila/app/common/services/createApiClient.js';

import { createFakeCalendar } from './createFakeCalendar.js';
import { createFakeIdentityProviders } from './createFakeIdentityProviders.js';
import { createFakeLocation } from './createFakeLocation.js';
import { createFakeShareSheet } from './createFakeShareSheet.js';
import FakeDateTimePicker from './FakeDateTimePicker.js';
import FakeWebView from './FakeWebView.js';

/** Returns the dependencies of createApp that the preview and the tests have in common. */
export function createFakeDevice(locationOptions) {
  return {
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    identityProviders: createFakeIdentityProviders(),
    location: createFakeLocation(locationOptions),
    calendar: createFakeCalendar(),
    shareSheet: createFakeShareSheet(),
    WebView: FakeWebView,
    DateTimePicker: FakeDateTimePicker,
  };
}
