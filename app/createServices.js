import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createAccount } from './account/services/createAccount.js';
import { createHiddenOrganisers } from './activity/services/createHiddenOrganisers.js';
import { createSession } from './auth/services/createSession.js';
import { createI18n } from './common/i18n/createI18n.js';
import { createLanguageStore } from './common/i18n/createLanguageStore.js';
import { createApiClient } from './common/services/createApiClient.js';
import { createQueryClient } from './common/services/createQueryClient.js';
import { createTodayStore } from './common/services/createTodayStore.js';
import { createSearch } from './explore/services/createSearch.js';
import { createFavourites } from './favourites/services/createFavourites.js';
import { createUnsavedWork } from './organiser/services/createUnsavedWork.js';

function subscribeToAppFocus(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/**
 * Returns the dependencies plus the services built on them. Each factory receives the
 * dependencies and the services created before it.
 */
export function createServices(dependencies) {
  onlineManager.setEventListener(dependencies.network.subscribe);
  focusManager.setEventListener(subscribeToAppFocus);

  const services = { ...dependencies };
  services.queryClient = createQueryClient();
  services.todayStore = createTodayStore(services);
  services.languageStore = createLanguageStore(services);
  services.i18n = createI18n(services.languageStore);
  services.session = createSession(services);
  services.apiClient = createApiClient(services);
  services.account = createAccount(services);
  services.hiddenOrganisers = createHiddenOrganisers(services);
  services.search = createSearch(services);
  services.favourites = createFavourites(services);
  services.photoStore = dependencies.createPhotoStore(services);
  services.unsavedWork = createUnsavedWork(services);
  return services;
}

/** Stops the timers and subscriptions of every service that has any. */
export function disposeServices(services) {
  Object.values(services).forEach((service) => service?.dispose?.());
  services.queryClient.clear();
}
