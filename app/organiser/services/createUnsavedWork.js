import { activityFieldsSchema } from '@cercavila/functions/domain';
import { z } from 'zod';

import { createStoredListSchema } from '../../activity/utils/createStoredListSchema.js';
import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import { advanceVersions, hasSameContent } from '../utils/editorVersions.js';
import { formValuesSchema } from '../utils/formValues.js';

const MAX_SUBMISSION_COUNT = 5;

const entrySchema = z.object({
  id: z.uuid(),
  userId: z.string(),
  values: formValuesSchema,
  baseActivity: z.looseObject({ updatedAt: z.iso.datetime() }).nullable(),
  // The latest saves. The server may have committed one whose response never arrived.
  submissions: z.array(activityFieldsSchema).catch([]),
});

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
      entries: createStoredListSchema(entrySchema),
      pickerSession: z
        .object({ userId: z.string(), routeParams: z.looseObject({ id: z.uuid() }) })
        .nullable(),
    },
    initialState: { entries: [], pickerSession: null },
  });

  const getEntries = () => store.getState().entries;
  const getOtherEntries = (id) => getEntries().filter((entry) => entry.id !== id);
  const findEntry = (id) => getEntries().find((entry) => entry.id === id);
  const getSubmissions = (id) => findEntry(id)?.submissions ?? [];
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

  function putEntry(entry) {
    setEntries([{ submissions: getSubmissions(entry.id), ...entry }, ...getOtherEntries(entry.id)]);
  }

  function recordSubmission(body) {
    const entry = findEntry(body.id);
    if (!entry) return;
    const otherSubmissions = entry.submissions.filter((fields) => !hasSameContent(fields, body));
    putEntry({ ...entry, submissions: [...otherSubmissions, body].slice(-MAX_SUBMISSION_COUNT) });
  }

  /** Moves the activity's entry onto the version that resulted from a change of its status. */
  function rebaseEntry(activity) {
    const entry = findEntry(activity.id);
    if (!entry) return;
    const { baseActivity } = advanceVersions(entry.baseActivity, activity);
    putEntry({ ...entry, baseActivity });
  }

  const dispose = session.onUserDataClear(async () => {
    await store.hydration;
    store.setState({ entries: [], pickerSession: null });
    // Includes the files of an interrupted conversion, which no entry names.
    await fileSystem
      .deleteAllFiles()
      .catch((error) => console.warn('Failed to delete the image files', error));
  });

  return {
    store,
    hasEntries: () => getEntries().length > 0,
    findEntry,
    putEntry,
    rebaseEntry,
    removeEntry,
    getSubmissions,
    recordSubmission,
    setPickerSession,
    dispose,
  };
}
