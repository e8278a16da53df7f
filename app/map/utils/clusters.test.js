import { REGION_CENTRE } from '@cercavila/functions/domain';
import fc from 'fast-check';

import { createViewport } from './camera.js';
import { createClusterIndex } from './clusters.js';
import { MIN_ZOOM } from './tileSet.js';

const OVERVIEW = { ...REGION_CENTRE, zoom: MIN_ZOOM, width: 390, height: 540 };

const createItems = (coordinatesList) =>
  coordinatesList.map((coordinates, index) => ({ id: String(index), ...coordinates }));
const NEARBY_PAIR = createItems([REGION_CENTRE, { lat: 41.84, lng: 1.55 }]);

test('300 items at the same coordinates form one ordered cluster that does not split', () => {
  const items = createItems(Array(300).fill(REGION_CENTRE));

  expect(createClusterIndex(items)(OVERVIEW)).toMatchObject([{ items, expansionZoom: null }]);
});

test('a cluster splits at its expansionZoom', () => {
  const getClusters = createClusterIndex(NEARBY_PAIR);

  const [{ expansionZoom }] = getClusters(OVERVIEW);

  expect(getClusters({ ...OVERVIEW, zoom: expansionZoom })).toHaveLength(2);
});

test('pressing clusters leads to the sheet of any item, also outside Catalonia', () => {
  const near = (degrees) =>
    fc.integer({ min: -150, max: 150 }).map((step) => degrees + step / 1000);
  const borderCoordinates = fc.record({ lat: near(42.6), lng: near(2.8) });

  fc.assert(
    fc.property(
      fc.array(borderCoordinates, { minLength: 1, maxLength: 30, size: 'max' }),
      (coordinatesList) => {
        const items = createItems(coordinatesList);
        const getClusters = createClusterIndex(items);
        const findCluster = (camera) =>
          getClusters({ ...OVERVIEW, ...camera }).find((cluster) =>
            cluster.items.includes(items[0]),
          );

        let cluster = findCluster(OVERVIEW);
        for (let pressCount = 0; pressCount < 3 && cluster.expansionZoom; pressCount += 1) {
          const { lat, lng, expansionZoom: zoom } = cluster;
          cluster = findCluster(createViewport({ lat, lng, zoom }, OVERVIEW));
        }

        expect(cluster.expansionZoom).toBeNull();
      },
    ),
    { numRuns: 30 },
  );
});
