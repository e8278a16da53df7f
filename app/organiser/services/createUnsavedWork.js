import { z } from 'zod';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import { areValuesEqual, formValuesSchema } from '../utils/formValues.js';

const entrySchema = z.object({
  id: z.uuid(),
  userId: z.string(),
  values: formValuesSchema,
  baseActivity: z.looseObject({ updatedAt: z.iso.datetime() }).nullable(),
});

// An unreadable entry does not take the others with it.
const entriesSchema = z
  .array(entrySchema.nullable().catch(null))
  .transform((entries) => entries.filter(Boolean));

function getDocumentPaths(entries) {
  return entries.map(({ values }) => values.photo?.documentPath).filter(Boolean);
}

/**
 * Returns the service that keeps what organisers typed and did not save, and owns its photo files.
 * Its store has `entries`, the last edited first, and `pickerSession`: while the image picker is
 * open, the `{ userId, routeParams }` of the editor that opened it.
 */
export function createUnsavedWork({ storage, fileSystem, session }) {
  const store = createPersistedStore({
    storage,
    name: 'unsavedWork',
    version: 1,
    fieldSchemas: {
      entries: entriesSchema,
      pickerSession: z
        .object({ userId: z.string(), routeParams: z.looseObject({ id: z.uuid() }) })
        .nullable(),
    },
    initialState: { entries: [], pickerSession: null },
  });

  const getEntries = () => store.getState().entries;
  const getOtherEntries = (id) => getEntries().filter((entry) => entry.id !== id);
  const findEntry = (id) => getEntries().find((entry) => entry.id === id);
  const setPickerSession = (pickerSession) => store.setState({ pickerSession });

  function setEntries(entries) {
    const usedPaths = getDocumentPaths(entries);
    const unusedPaths = getDocumentPaths(getEntries()).filter((path) => !usedPaths.includes(path));
    store.setState({ entries });
    for (const path of unusedPaths) {
      fileSystem
        .deleteDocument(path)
        .catch((error) => console.warn(`Failed to delete ${path}`, error));
    }
  }

  function removeEntry(id) {
    if (findEntry(id)) setEntries(getOtherEntries(id));
  }

  /** Keeps an entry that was edited again while savedValues were on their way to the server. */
  function removeSavedEntry(id, savedValues) {
    const entry = findEntry(id);
    if (entry && areValuesEqual(entry.values, savedValues)) removeEntry(id);
  }

  const dispose = session.onUserDataClear(async () => {
    await store.hydration;
    setEntries([]);
    setPickerSession(null);
  });

  return {
    store,
    hasEntries: () => getEntries().length > 0,
    findEntry,
    putEntry: (entry) => setEntries([entry, ...getOtherEntries(entry.id)]),
    removeEntry,
    removeSavedEntry,
    setPickerSession,
    dispose,
  };
}
