/** Wednesday 13 January 2027, 10:00 in Madrid. */
export const DEFAULT_NOW = '2027-01-13T09:00:00.000Z';

/** Returns a clock that moves only through `setNow(instant)`. */
export function createFakeClock(initialInstant = DEFAULT_NOW) {
  let currentInstant = initialInstant;
  return {
    now: () => new Date(currentInstant),
    setNow(instant) {
      currentInstant = instant;
    },
  };
}
