import { CATEGORIES } from '@cercavila/functions/domain';
import fc from 'fast-check';

import { composeArtwork } from './composeArtwork.js';

const activityIds = fc.sample(fc.noBias(fc.uuid()), 100);

const isPathValid = ({ d, fill, stroke }) => fill && stroke && /^M[\d\s.MLHVCSQTAZ-]+$/i.test(d);

test.each(CATEGORIES)('every path of %s has a palette colour and numeric path data', (category) => {
  const paths = activityIds.flatMap(
    (activityId) => composeArtwork({ activityId, category, isWide: true }).paths,
  );

  expect(paths.filter((path) => !isPathValid(path))).toEqual([]);
});

test.each(CATEGORIES)('100 activities of %s have at least 30 different pictures', (category) => {
  const pictures = activityIds.map((activityId) =>
    JSON.stringify(composeArtwork({ activityId, category })),
  );

  expect(new Set(pictures).size).toBeGreaterThanOrEqual(30);
});

test('the wide artwork of an activity contains its thumbnail', () => {
  const options = { activityId: activityIds[0], category: 'culture' };

  expect(composeArtwork({ ...options, isWide: true }).paths).toEqual(
    expect.arrayContaining(composeArtwork(options).paths),
  );
});
