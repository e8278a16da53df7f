/**
 * Returns the valid row with its `outcome`: `created`, `updated`, `unchanged`, or `skipped` with
 * a `message`.
 *
 * @param {import('./storedState.js').StoredState} storedState
 */
export function planRow(row, { activityById, suspendedOrganiserIds }) {
  const { id, organiserId, importSource } = row.activity;
  if (suspendedOrganiserIds.has(organiserId)) {
    return { ...row, outcome: 'skipped', message: `organiser ${organiserId} is suspended.` };
  }
  const storedActivity = activityById.get(id);
  if (!storedActivity) return { ...row, outcome: 'created' };
  if (storedActivity.isTakenDown) {
    return { ...row, outcome: 'skipped', message: `activity ${id} was taken down.` };
  }
  const isUnchanged =
    storedActivity.status === 'published' &&
    storedActivity.importSource.contentHash === importSource.contentHash;
  return { ...row, outcome: isUnchanged ? 'unchanged' : 'updated' };
}

export function needsWrite({ outcome }) {
  return outcome === 'created' || outcome === 'updated';
}
