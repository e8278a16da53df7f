import { parse as parseUuid, v5 as uuidv5 } from 'uuid';

import { normaliseText } from '../domain/index.js';
import { memoise } from './memoise.js';

// Changing this namespace or a key below makes the next import duplicate every activity.
const IMPORT_NAMESPACE = parseUuid('6f1d0c52-8a47-4b3e-9d15-c2e7a90b4f68');

const buildUuid = (key) => uuidv5(Buffer.from(key), IMPORT_NAMESPACE);

export const getImportedOrganiserId = memoise(
  (organiserName) => `import-${buildUuid(normaliseText(organiserName))}`,
);

/** A row without a rowId is identified by its title, start and town. */
export function getImportedActivityId(rowId, { organiserName, title, startAt, town }) {
  const rowKey = rowId || [normaliseText(title), startAt, normaliseText(town)];
  return buildUuid(JSON.stringify([normaliseText(organiserName), rowKey]));
}
