import ActivityThumbnail from '@cercavila/app/activity/components/ActivityThumbnail.js';
import useFavouriteToggle from '@cercavila/app/favourites/hooks/useFavouriteToggle.js';
import { screen, waitFor } from '@testing-library/react-native';

import { addFavourite, findCard, getRemoveFavouriteLabel } from '../testing/activityActions.js';
import { setUpFlow } from '../testing/setUpFlow.js';

function mockDefaultExport(specifier) {
  return { __esModule: true, default: jest.fn(jest.requireActual(specifier).default) };
}

// A card renders ActivityThumbnail, and its favourite button calls useFavouriteToggle.
jest.mock('@cercavila/app/activity/components/ActivityThumbnail.js', () =>
  mockDefaultExport('@cercavila/app/activity/components/ActivityThumbnail.js'),
);
jest.mock('@cercavila/app/favourites/hooks/useFavouriteToggle.js', () =>
  mockDefaultExport('@cercavila/app/favourites/hooks/useFavouriteToggle.js'),
);

const { backend, phone } = setUpFlow();

/** Returns the title of the activity of each render since the last call. */
function takeRenderedTitles() {
  const activities = [
    ...ActivityThumbnail.mock.calls.map(([props]) => props.activity),
    ...useFavouriteToggle.mock.calls.map(([activity]) => activity),
  ];
  ActivityThumbnail.mockClear();
  useFavouriteToggle.mockClear();
  return activities.map(({ title }) => title);
}

test('adding a favourite in a long list renders one card once, before the response', async () => {
  await backend.createPublishedActivities(
    Array.from({ length: 100 }, (_, index) => ({
      title: `Concert ${index}`,
      distanceKm: index / 10,
    })),
  );
  await phone.launchApp({ user: await backend.createMember() });
  await findCard('Concert 8');
  const releaseResponses = phone.network.delayResponses('/addFavourite');
  await addFavourite('Concert 0');
  // By now the list has finished its first renders, and the next change waits behind this request.
  await waitFor(() => expect(phone.network.getRequests('/addFavourite')).toHaveLength(1));
  expect(new Set(takeRenderedTitles()).size).toBeGreaterThan(8);

  await addFavourite('Concert 3');

  expect(
    screen.getByRole('button', { name: getRemoveFavouriteLabel('Concert 3') }),
  ).toBeOnTheScreen();
  expect(takeRenderedTitles()).toEqual(['Concert 3']);
  releaseResponses();
});
