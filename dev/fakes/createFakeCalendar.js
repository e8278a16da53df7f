/** Returns a fake deviceCalendar. `events` has each event for which it opened the dialog. */
export function createFakeCalendar({ isGranted = true } = {}) {
  const events = [];
  return {
    events,
    async openEventDialog(event) {
      if (isGranted) events.push(event);
      return isGranted;
    },
  };
}
