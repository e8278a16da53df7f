import { showToast } from '@cercavila/app/common/utils/showToast.js';
import { ApiError, LIMITS } from '@cercavila/functions/domain';
import fc from 'fast-check';

import {
  buildActivity,
  flushPromises,
  setUpFavouritesService,
} from '../testing/setUpFavouritesService.js';

jest.mock('@cercavila/app/common/utils/showToast.js', () => ({ showToast: jest.fn() }));
jest.mock('expo-image', () => ({}));
jest.useFakeTimers();

const fixture = setUpFavouritesService();

beforeEach(() => showToast.mockClear());

async function addFavourites(...activityIds) {
  for (const id of activityIds) await fixture.favourites.add(buildActivity(id));
  await flushPromises();
}

function failNextCall(errorCode) {
  fixture.callAsMember.mockRejectedValueOnce(new ApiError(errorCode, 'Injected failure'));
}

/** The server handles the next call at once. Its response arrives when the result is called. */
function delayNextResponse() {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  fixture.callAsMember.mockImplementationOnce((...call) =>
    fixture.server.handleCall(...call).finally(() => release),
  );
  return () => {
    releaseResponse();
    return flushPromises();
  };
}

describe('the queue', () => {
  test('survives a restart and replays the last change of each activity in order', async () => {
    await fixture.setOnline(false);
    await addFavourites('a', 'b');
    await fixture.favourites.remove('a');
    await addFavourites('c');

    await fixture.restartService();
    expect(fixture.favourites.hasPendingChanges()).toBe(true);
    await fixture.setOnline(true);

    expect(fixture.getSentChanges()).toEqual([
      'addFavourite b',
      'removeFavourite a',
      'addFavourite c',
    ]);
    expect(fixture.favourites.hasPendingChanges()).toBe(false);
  });

  test.each(['invalid_request', 'favourite_limit', 'activity_not_found'])(
    'drops and reports a change that fails with %s, and sends the rest',
    async (errorCode) => {
      failNextCall(errorCode);

      await addFavourites('a', 'b');

      expect(fixture.getFavouriteIds()).toEqual(['b']);
      expect([...fixture.server.activityIds]).toEqual(['b']);
      expect(showToast.mock.lastCall[0]).toContain('Couldn’t save “Concert a la plaça”.');
    },
  );

  test.each(['network', 'timeout', 'internal'])(
    'retries a change that fails with %s',
    async (errorCode) => {
      failNextCall(errorCode);
      await addFavourites('a');
      expect(fixture.server.activityIds.size).toBe(0);

      await jest.runOnlyPendingTimersAsync();

      expect([...fixture.server.activityIds]).toEqual(['a']);
    },
  );

  test('repeats a change whose request a kill interrupted', async () => {
    fixture.callAsMember.mockReturnValueOnce(new Promise(() => {}));
    await addFavourites('a');

    await fixture.restartService();

    expect([...fixture.server.activityIds]).toEqual(['a']);
  });

  test('is sent even if the stored cache is unreadable', async () => {
    await fixture.setOnline(false);
    await addFavourites('a');
    fixture.storage.entries.set('cercavila.favourites', '{"state":{"entriesById":7},"version":1}');

    await fixture.restartService();
    await fixture.setOnline(true);

    expect(fixture.getFavouriteIds()).toEqual(['a']);
  });
});

test.each([
  ['favouriteQueue', '"changes":[', '7,'],
  ['favourites', '"entriesById":{', '"z":7,'],
])('an unreadable item of %s loses no other item', async (storeName, prefix, unreadableItem) => {
  const { entries } = fixture.storage;
  const key = `cercavila.${storeName}`;
  await fixture.setOnline(false);
  await addFavourites('a');
  entries.set(key, entries.get(key).replace(prefix, prefix + unreadableItem));

  await fixture.restartService();

  expect(fixture.getFavouriteIds()).toEqual(['a']);
  expect(fixture.favourites.hasPendingChanges()).toBe(true);
});

test('an Undo after sign-out stores nothing', async () => {
  await fixture.setUserId(null);
  await fixture.clearUserData();

  await addFavourites('a');

  expect(fixture.getFavouriteIds()).toEqual([]);
  expect(fixture.favourites.hasPendingChanges()).toBe(false);
});

describe('with a queued change of a user whose session lapsed', () => {
  beforeEach(async () => {
    await fixture.setOnline(false);
    await addFavourites('a');
    await fixture.setUserId(null);
    await fixture.setOnline(true);
    await fixture.restartService();
  });

  test('the change waits for that user to sign in', async () => {
    expect(fixture.getSentChanges()).toEqual([]);

    await fixture.setUserId('anna');

    expect(fixture.getSentChanges()).toEqual(['addFavourite a']);
  });

  test('another user neither sends nor sees it', async () => {
    failNextCall('network');

    await fixture.setUserId('jordi');

    expect(fixture.getSentChanges()).toEqual([]);
    expect(fixture.getFavouriteIds()).toEqual([]);
  });
});

describe('a slow list response', () => {
  let releaseResponse;

  beforeEach(async () => {
    await addFavourites('a');
    releaseResponse = delayNextResponse();
    fixture.favourites.refreshList();
    await flushPromises();
  });

  test('undoes no newer change', async () => {
    await fixture.favourites.remove('a');
    await addFavourites('b');

    await releaseResponse();

    expect(fixture.getFavouriteIds()).toEqual(['b']);
  });

  test('does not answer a later refresh', async () => {
    fixture.server.activityIds.add('b');
    fixture.favourites.refreshList();
    await flushPromises();

    await releaseResponse();

    expect(fixture.getFavouriteIds()).toEqual(['a', 'b']);
  });

  test('is not shown to a user who signed in meanwhile', async () => {
    await fixture.setUserId('jordi');
    await fixture.setOnline(false);

    await releaseResponse();

    expect(fixture.getFavouriteIds()).toEqual([]);
  });

  test('stores nothing of a user who signed out meanwhile', async () => {
    await fixture.setUserId(null);
    await fixture.clearUserData();

    await releaseResponse();

    expect([...fixture.storage.entries.values()].join()).not.toMatch(/anna|Concert/);
  });
});

test('any order of changes, lost responses and restarts ends with the choices of the user', async () => {
  const activityIdArbitrary = fc.constantFrom('a', 'b', 'c');
  const steps = {
    add: (id, expectedIds) =>
      fixture.favourites.add(buildActivity(id)).then(() => expectedIds.add(id)),
    remove: (id, expectedIds) => fixture.favourites.remove(id).then(() => expectedIds.delete(id)),
    refresh: () => void fixture.favourites.refreshList(),
    disconnect: () => fixture.setOnline(false),
    connect: () => void fixture.setOnline(true),
    restart: () => fixture.restartService(),
    loseResponse: () =>
      fixture.callAsMember.mockImplementationOnce(async (...call) => {
        await fixture.server.handleCall(...call);
        throw new ApiError('timeout', 'Injected failure');
      }),
  };
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(steps)), activityIdArbitrary);

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
      async (sequence) => {
        await fixture.resetFixture();
        const expectedIds = new Set();
        for (const [stepName, id] of sequence) {
          await steps[stepName](id, expectedIds);
          expect(new Set(fixture.getFavouriteIds())).toEqual(expectedIds);
        }

        await fixture.setOnline(true);
        await jest.runAllTimersAsync();
        expect(fixture.server.activityIds).toEqual(expectedIds);
      },
    ),
  );
});

describe('at the favourites limit', () => {
  beforeEach(async () => {
    const description = '€'.repeat(LIMITS.descriptionLength.max);
    const items = Array.from({ length: LIMITS.maxFavouritesPerMember - 1 }, (_, index) =>
      buildActivity(String(index).padStart(36, 'f'), { description, startAt: '2027-06-01' }),
    );
    items.push(buildActivity('next', { startAt: '2027-01-14' }));
    fixture.callAsMember.mockResolvedValueOnce({ items, unavailableIds: [] });
    await fixture.favourites.refreshList();
    await fixture.setOnline(false);
  });

  test('the stored cache is under the 2 MB that Android can read', () => {
    expect(Buffer.byteLength(fixture.storage.entries.get('cercavila.favourites'))).toBeLessThan(
      1_600_000,
    );
  });

  test('a restart keeps every favourite, and the copy of the next activity', async () => {
    await fixture.restartService();

    expect(fixture.getFavouriteIds()).toHaveLength(LIMITS.maxFavouritesPerMember);
    expect(fixture.favourites.cacheStore.getState().entriesById.next.activity.id).toBe('next');
  });

  test('a further favourite is refused without the network', async () => {
    await addFavourites('extra');

    expect(fixture.favourites.hasPendingChanges()).toBe(false);
    expect(showToast.mock.lastCall[0]).toContain('You can keep up to 2,000 favourites.');
  });
});
