// Not Europe/Madrid, so that code which depends on the device's zone fails every test.
const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Extends a Jest environment with the global `setTimeZone(name)`, which lasts for one test.
 * A test cannot assign process.env.TZ itself, because Jest gives it a copy of process.env.
 */
export function withTimeZone(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      process.env.TZ = DEFAULT_TIME_ZONE;
      this.global.setTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }

    handleTestEvent({ name }) {
      if (name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
    }
  };
}
