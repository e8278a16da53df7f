import { v5 as uuidv5 } from 'uuid';

import { normaliseText } from '../domain/index.js';

// Changing this namespace or a key below makes the next import duplicate every activity.
const IMPORT_NAMESPACE = '6f1d0c52-8a47-4b3e-9d15-c2e7a90b4f68';

export function getImportedOrganiserId(organiserName) {
  return `import-${uuidv5(normaliseText(organiserName), IMPORT_NAMESPACE)}`;
}

/** A row without a rowId is identified by its title, start and town. */
export function getImportedActivityId(rowId, { organiserName, title, startAt, town }) {
  const rowKey = rowId || [normaliseText(title), startAt, normaliseText(town)];
  return uuidv5(JSON.stringify([normaliseText(organiserName), rowKey]), IMPORT_NAMESPACE);
}
