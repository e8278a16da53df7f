import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { deviceCalendar } from './deviceCalendar.js';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  { OS: 'android', Version: 35, granted: false, requestCount: 0, dialogCount: 1 },
  { OS: 'ios', Version: '17.0', granted: false, requestCount: 0, dialogCount: 1 },
  { OS: 'ios', Version: '16.7.2', granted: true, requestCount: 1, dialogCount: 1 },
  { OS: 'ios', Version: '16.7.2', granted: false, requestCount: 1, dialogCount: 0 },
])(
  '$OS $Version with granted $granted makes $requestCount requests and opens $dialogCount dialogs',
  async ({ OS, Version, granted, requestCount, dialogCount }) => {
    Object.assign(Platform, { OS, Version });
    requestCalendarPermissionsAsync.mockResolvedValue({ granted });

    expect(await deviceCalendar.openEventDialog({ title: 'Fira' })).toBe(dialogCount === 1);
    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(requestCount);
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(dialogCount);
  },
);

test('a second call while the dialog is open opens no other', async () => {
  Object.assign(Platform, { OS: 'ios', Version: '17.0' });

  await Promise.all([deviceCalendar.openEventDialog({}), deviceCalendar.openEventDialog({})]);

  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
});
