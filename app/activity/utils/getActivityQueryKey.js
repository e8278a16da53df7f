/** Returns the react-query key of the activity that the detail screen shows. */
export function getActivityQueryKey(activityId) {
  return ['activity', activityId];
}
