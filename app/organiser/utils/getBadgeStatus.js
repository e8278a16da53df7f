import { getDisplayStatus } from '@cercavila/functions/domain';

export function getBadgeStatus(activity, now) {
  return activity.isTakenDown ? 'takenDown' : getDisplayStatus(activity, now);
}
