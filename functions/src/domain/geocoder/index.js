export { findNearestPlace } from './findNearestPlace.js';
export { findTown } from './findTown.js';
export { MAX_PLACE_RESULTS, searchPlaces } from './searchPlaces.js';
