import { searchActivities } from '../testing/searchHelpers.js';
import { setUpBackend } from '../testing/setUpBackend.js';

const CLIENT_COUNT = 50;
const WRITER_COUNT = 10;

// The life of one activity. `title` is what a search must show once the step has returned.
const STEPS = [
  { title: undefined },
  { routeName: 'createActivity', title: 'First title' },
  { routeName: 'updateActivity', title: 'Second title' },
  { routeName: 'unpublishActivity', title: undefined },
  { routeName: 'publishActivity', title: 'Second title' },
  { routeName: 'deleteActivity', title: undefined },
];

const backend = setUpBackend();

/** Writers share two shards, so that one writer's commit races with the reload of another's. */
async function createWriter(index) {
  const fields = backend.buildActivityFields({ shouldPublish: true });
  return {
    organiser: await backend.createOrganiser(),
    fields: { ...fields, id: `a${index % 2}${fields.id.slice(2)}` },
    startedStepIndex: 0,
    returnedStepIndex: 0,
  };
}

/** Each activity must show a step that had returned before the search, or began during it. */
async function expectCurrentResults(instance, writers) {
  const firstStepIndexes = writers.map(({ returnedStepIndex }) => returnedStepIndex);
  const { items } = await searchActivities(instance);

  writers.forEach(({ fields, startedStepIndex }, index) => {
    const possibleSteps = STEPS.slice(firstStepIndexes[index], startedStepIndex + 1);
    const item = items.find(({ id }) => id === fields.id);
    expect(possibleSteps.map(({ title }) => title)).toContain(item?.title);
  });
}

async function runStep(writer, instances, { routeName, title }) {
  writer.startedStepIndex += 1;
  const instance = instances[writer.startedStepIndex % instances.length];
  const body = { ...writer.fields, title };
  const response = await instance.callRoute(routeName, body, writer.organiser);
  expect(response).toMatchObject({ status: 200 });
  writer.returnedStepIndex += 1;
}

test('50 clients on two instances never see a stale or missing result of a write', async () => {
  const instances = [backend, await backend.startInstance()];
  const writers = await Promise.all(
    Array.from({ length: WRITER_COUNT }, (_, index) => createWriter(index)),
  );
  const searchConcurrently = () =>
    Promise.all(
      Array.from({ length: CLIENT_COUNT / WRITER_COUNT }, (_, index) =>
        expectCurrentResults(instances[index % instances.length], writers),
      ),
    );

  // Each writer paces its share of the clients: unpaced, they would starve the writes.
  await Promise.all(
    writers.map(async (writer) => {
      for (const step of STEPS.slice(1)) {
        await Promise.all([runStep(writer, instances, step), searchConcurrently()]);
        await searchConcurrently();
      }
    }),
  );

  expect(await searchActivities(backend)).toMatchObject({ totalCount: 0 });
});
