import { showToast } from '../../common/utils/showToast.js';

/** Reports that the system could not open something, as on a phone without a calendar app. */
export function showDeviceFailure(message, error) {
  console.warn(error);
  showToast(message, { tone: 'danger' });
}
