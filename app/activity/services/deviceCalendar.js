import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// From this version on, as on Android, the dialog runs outside the app and needs no permission.
const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION
  );
}

async function presentDialog(event) {
  if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync(event);
  return true;
}

// iOS rejects a second dialog while one is open, so both presses of a double tap share the first.
let pendingDialog = null;

export const deviceCalendar = {
  /** Opens the system's add-event dialog. Resolves to false if the user denies the permission. */
  openEventDialog(event) {
    pendingDialog ??= presentDialog(event).finally(() => {
      pendingDialog = null;
    });
    return pendingDialog;
  },
};
