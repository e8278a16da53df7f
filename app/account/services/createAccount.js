import { focusManager, hashKey, onlineManager } from '@tanstack/react-query';

import { isTransientError } from '../../common/services/createApiClient.js';
import { getAccountQueryKey } from '../utils/getAccountQueryKey.js';
import { createAccountStore, EMPTY_ACCOUNT_STATE } from './createAccountStore.js';

/** Returns the service that keeps the member's record for offline use and sends changes to it. */
export function createAccount({ storage, session, apiClient, queryClient, auth, i18n }) {
  const store = createAccountStore(storage);
  const getUserId = () => session.store.getState().user?.id;
  let lastSync = Promise.all([store.hydration, session.store.hydration]);

  async function updateUser(changes) {
    const { user } = await apiClient.callAsMember('updateUser', changes);
    if (user.id === getUserId()) queryClient.setQueryData(getAccountQueryKey(user.id), user);
  }

  async function sendPendingChanges() {
    const { pendingChanges } = store.getState();
    if (!pendingChanges || !getUserId()) return;
    try {
      await updateUser(pendingChanges);
    } catch (error) {
      if (isTransientError(error) || error.status === 401) return;
      console.warn('updateUser refused pendingChanges', error);
    }
    if (store.getState().pendingChanges === pendingChanges) {
      store.setState({ pendingChanges: null });
    }
  }

  function syncChanges() {
    lastSync = lastSync.then(sendPendingChanges);
    return lastSync;
  }

  /** Sends `{ displayName?, language? }` in the background, also after a restart or reconnect. */
  function queueChanges(changes) {
    store.setState(({ pendingChanges }) => ({ pendingChanges: { ...pendingChanges, ...changes } }));
    syncChanges();
  }

  async function fetchUser() {
    await syncChanges();
    return (await apiClient.callAsMember('getUser')).user;
  }

  /** Rejects if the server did not store the name. */
  async function saveDisplayName(displayName) {
    await lastSync;
    await updateUser({ displayName });
    if (store.getState().pendingChanges?.displayName) queueChanges({ displayName });
  }

  function handleQueryEvent({ action, query }) {
    const isAccountQuery = query.queryHash === hashKey(getAccountQueryKey(getUserId()));
    if (isAccountQuery && action?.type === 'success') {
      store.setState({ cachedUser: query.state.data });
    }
  }

  // Firebase writes its verification and reset e-mails in this language.
  function setEmailLanguage(language) {
    auth.languageCode = language;
  }

  setEmailLanguage(i18n.language);
  i18n.on('languageChanged', setEmailLanguage);
  syncChanges();
  const disposers = [
    () => i18n.off('languageChanged', setEmailLanguage),
    queryClient.getQueryCache().subscribe(handleQueryEvent),
    onlineManager.subscribe((isOnline) => isOnline && syncChanges()),
    focusManager.subscribe((isFocused) => isFocused && syncChanges()),
    session.onUserDataClear(() => store.hydration.then(() => store.setState(EMPTY_ACCOUNT_STATE))),
  ];

  return {
    store,
    fetchUser,
    queueChanges,
    saveDisplayName,
    dispose: () => disposers.forEach((dispose) => dispose()),
  };
}
