/** Returns the key of the mutations that outlive an editor: its writes and its photo conversion. */
export function getEditorMutationKey(activityId) {
  return ['activityEditor', activityId];
}
