import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// From this version on, as on Android, the dialog runs outside the app and needs no permission.
const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const deviceCalendar = {
  /** Opens the system's add-event dialog. Resolves to false if the user denies the permission. */
  async openEventDialog(event) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) return false;
    await createEventInCalendarAsync(event);
    return true;
  },
};
