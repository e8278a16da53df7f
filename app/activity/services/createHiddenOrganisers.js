import { LIMITS } from '@cercavila/functions/domain';
import { z } from 'zod';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import { createStoredListSchema } from '../utils/createStoredListSchema.js';

const organisersSchema = createStoredListSchema(
  z.object({ id: z.string().min(1), name: z.string() }),
).transform((organisers) => organisers.slice(0, LIMITS.maxHiddenOrganisers));

/** Keeps the organisers that searches exclude. They belong to the phone, so visitors have them too. */
export function createHiddenOrganisers({ storage }) {
  const store = createPersistedStore({
    storage,
    name: 'hiddenOrganisers',
    version: 1,
    fieldSchemas: { organisers: organisersSchema },
    initialState: { organisers: [] },
  });

  function getOtherOrganisers(organiserId) {
    return store.getState().organisers.filter(({ id }) => id !== organiserId);
  }

  /** Returns false, and changes nothing, if LIMITS.maxHiddenOrganisers others are hidden. */
  function hideOrganiser({ id, name }) {
    const otherOrganisers = getOtherOrganisers(id);
    if (otherOrganisers.length >= LIMITS.maxHiddenOrganisers) return false;
    store.setState({ organisers: [{ id, name }, ...otherOrganisers] });
    return true;
  }

  function showOrganiser(organiserId) {
    store.setState({ organisers: getOtherOrganisers(organiserId) });
  }

  return { store, hideOrganiser, showOrganiser };
}
