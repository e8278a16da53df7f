import { randomUUID } from 'node:crypto';

import { getIds } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { createSearchIndex } from './createSearchIndex.js';
import { SHARDS } from './shardVersions.js';

const backend = setUpBackend();

const createIdInShard = (shard) => `${shard}${randomUUID().slice(shard.length)}`;

test('getActivities resolves to the same array while the data is unchanged', async () => {
  await backend.createPublishedActivity();
  const searchIndex = createSearchIndex(backend);

  const activities = await searchIndex.getActivities();

  expect(await searchIndex.getActivities()).toBe(activities);
});

test.each([1, 30, 31])('a loaded index holds a later write to %i shards', async (shardCount) => {
  const unchangedActivity = await backend.createPublishedActivity({ id: createIdInShard('ff') });
  const searchIndex = createSearchIndex(backend);
  await searchIndex.getActivities();

  const newIds = SHARDS.slice(0, shardCount).map(createIdInShard);
  await backend.createPublishedActivities(newIds.map((id) => ({ id })));

  expect(getIds(await searchIndex.getActivities()).sort()).toEqual([
    ...newIds,
    unchangedActivity.id,
  ]);
});

test('a loaded index drops an activity when it ends, without a write', async () => {
  const [, laterActivity] = await backend.createPublishedActivities([
    { startAt: '2027-01-13T18:00+01:00', endAt: '2027-01-13T20:00+01:00' },
    { startAt: '2027-01-14T18:00+01:00' },
  ]);
  const searchIndex = createSearchIndex(backend);
  backend.clock.setNow('2027-01-13T20:00+01:00');
  expect(await searchIndex.getActivities()).toHaveLength(2);

  backend.clock.setNow('2027-01-13T20:00:01+01:00');

  expect(await searchIndex.getActivities()).toEqual([laterActivity]);
});
