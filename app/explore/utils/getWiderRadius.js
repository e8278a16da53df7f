/**
 * Returns `{ radiusKm, extraCount }` for the next radius that adds matches, or null. The server
 * sends widerRadius only with a short section; a long Ongoing section does not suppress the offer.
 */
export function getWiderRadius({ ongoing, scheduled }) {
  const steps = [scheduled.widerRadius, ongoing.widerRadius].filter(Boolean);
  if (scheduled.widerRadius === undefined || steps.length === 0) return null;

  const radiusKm = Math.min(...steps.map((step) => step.radiusKm));
  const extraCount = steps
    .filter((step) => step.radiusKm === radiusKm)
    .reduce((sum, step) => sum + step.extraCount, 0);
  return { radiusKm, extraCount };
}
