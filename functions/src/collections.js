/** Stored in every Firestore document as `formatVersion`. */
export const FORMAT_VERSION = 1;

export const COLLECTIONS = {
  activities: 'activities',
  favourites: 'favourites',
  organiserProfiles: 'organiserProfiles',
  photoFiles: 'photoFiles',
  photos: 'photos',
  reports: 'reports',
  searchIndex: 'searchIndex',
  suggestions: 'suggestions',
  suspensions: 'suspensions',
  takedowns: 'takedowns',
  users: 'users',
};
