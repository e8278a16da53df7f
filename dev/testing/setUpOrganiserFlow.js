import { editActivity, getStoredActivities, openMyActivities } from './organiserActions.js';
import { setUpFlow } from './setUpFlow.js';
import { pressButton } from './userActions.js';

/** As setUpFlow, plus a new `organiser` for each test and the steps that need all three. */
export function setUpOrganiserFlow() {
  const { backend, phone } = setUpFlow();
  const organiser = {};
  beforeEach(async () => {
    Object.assign(organiser, await backend.createOrganiser());
  });

  /** Stores an activity of the organiser, by default published and beyond Explore's radius. */
  function storeActivity(overrides) {
    return backend.createPublishedActivity({
      organiserId: organiser.id,
      distanceKm: 40,
      ...overrides,
    });
  }

  async function launchMyActivities() {
    await phone.launchApp({ user: organiser });
    await openMyActivities();
  }

  /** Opens the editor of `activity`, or an empty one. */
  async function launchEditor(activity) {
    await launchMyActivities();
    await (activity ? editActivity(activity.title) : pressButton('Create an activity'));
  }

  return {
    backend,
    phone,
    organiser,
    storeActivity,
    launchMyActivities,
    launchEditor,
    listActivities: () => getStoredActivities(backend, organiser),
  };
}
