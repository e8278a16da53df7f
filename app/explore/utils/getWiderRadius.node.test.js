import { getWiderRadius } from './getWiderRadius.js';

const createStep = (radiusKm, extraCount) => ({ radiusKm, extraCount });

test.each([
  ['adds the counts of one radius', createStep(50, 2), createStep(50, 8), createStep(50, 10)],
  ['takes the smaller radius', createStep(100, 2), createStep(50, 8), createStep(50, 8)],
  ['ignores a long Ongoing section', createStep(50, 2), undefined, createStep(50, 2)],
  ['is null beside five scheduled activities', undefined, createStep(50, 8), null],
  ['is null if no radius adds matches', null, null, null],
])('getWiderRadius %s', (_, scheduledStep, ongoingStep, expectedStep) => {
  const results = {
    scheduled: { widerRadius: scheduledStep },
    ongoing: { widerRadius: ongoingStep },
  };

  expect(getWiderRadius(results)).toEqual(expectedStep);
});
