import {
  findNearestPlace,
  latitudeSchema,
  longitudeSchema,
  REGION_CENTRE,
} from '@cercavila/functions/domain';
import { z } from 'zod';

const coordinateFields = { lat: latitudeSchema, lng: longitudeSchema };

export const originSchema = z.discriminatedUnion('source', [
  z.object({ source: z.enum(['centre', 'device']), ...coordinateFields }),
  z.object({ source: z.literal('picked'), ...coordinateFields, label: z.string() }),
]);

export const CENTRE_ORIGIN = { source: 'centre', ...REGION_CENTRE };

/** Returns a name that stays true after the phone has moved, unlike "My location". */
export function getOriginPlaceName(origin, t) {
  if (origin.source === 'picked') return origin.label;
  return origin.source === 'device' ? findNearestPlace(origin).town : t('explore.origin.centre');
}

export function isLocationFailure(locationStatus) {
  return ['denied', 'outsideRegion', 'unavailable'].includes(locationStatus);
}
