import { isDeepStrictEqual } from 'node:util';

import { findNearestPlace } from '../domain/index.js';

function findTownName({ lat, lng }) {
  return lat === null || lng === null ? '' : findNearestPlace({ lat, lng }).town;
}

/** Returns the editable fields (the output of activityFieldsSchema) as they are stored. */
export function normaliseContent(fields) {
  const translationEntries = Object.entries(fields.translations).filter(
    ([, { title, description }]) => title || description,
  );
  return {
    ...fields,
    priceEur: fields.isFree ? null : fields.priceEur,
    town: fields.town || findTownName(fields),
    translations: Object.fromEntries(translationEntries),
  };
}

export function hasContent(activity, content) {
  return Object.entries(content).every(([field, value]) =>
    isDeepStrictEqual(activity[field], value),
  );
}
