import { getReactNativePersistence } from 'firebase/auth';

/**
 * Returns Firebase's persistence on `storage`. A rejected write would make Firebase drop the stored
 * user at start and fail every sign-in, so with full storage the session lives on in memory.
 */
export function createAuthPersistence(storage) {
  return getReactNativePersistence({
    ...storage,
    setItem: (key, value) =>
      storage
        .setItem(key, value)
        .catch((error) => console.warn('Failed to write the Firebase session', error)),
  });
}
