import compression from 'compression';
import cors from 'cors';
import express from 'express';

import { createActivityRoutes } from './activities/routes.js';
import { createFavouriteRoutes } from './favourites/routes.js';
import { createGeocodeRoutes } from './geocode/routes.js';
import { createJsonHandler } from './http/createJsonHandler.js';
import { disableCaching } from './http/disableCaching.js';
import { handleError, handleUnknownRoute } from './http/errorHandlers.js';
import { createModerationRoutes } from './moderation/routes.js';
import { createOauthCallbackRouter, createOauthRoutes } from './oauth/routes.js';
import { createPageRouter } from './pages/routes.js';
import { createPhotoFileRouter, createPhotoRoutes } from './photos/routes.js';
import { createSearchIndex } from './search/createSearchIndex.js';
import { createSearchRoutes } from './search/routes.js';
import { createSuggestionRoutes } from './suggestions/routes.js';
import { createUserRoutes } from './users/routes.js';

/** Returns every JsonRoute of the API. */
export function createJsonRoutes(context) {
  return [
    createSearchRoutes,
    createGeocodeRoutes,
    createActivityRoutes,
    createFavouriteRoutes,
    createUserRoutes,
    createOauthRoutes,
    createPhotoRoutes,
    createSuggestionRoutes,
    createModerationRoutes,
  ].flatMap((createRoutes) => createRoutes(context));
}

/**
 * Returns the Express app of one function instance. It expects `request.body` and
 * `request.rawBody` to be set, as the Cloud Functions runtime does.
 *
 * @param {object} dependencies
 * @param {import('firebase-admin/firestore').Firestore} dependencies.db
 * @param {import('firebase-admin/auth').Auth} dependencies.auth
 * @param {{ now: () => Date }} dependencies.clock
 * @param {string} dependencies.apiBaseUrl Public URL of this API, without a trailing slash.
 * @param {{ googleClientId, googleClientSecret, googleTokenUrl, appRedirectUrl }} dependencies.oauthConfig
 * @param {{ name: string, email: string }} dependencies.operator Contact on the legal pages.
 * @param {Record<string, string>} dependencies.storeUrls The app's listing, by store name.
 */
export function createApi(dependencies) {
  const context = { ...dependencies, searchIndex: createSearchIndex(dependencies) };
  const api = express();
  api.disable('x-powered-by');
  api.disable('etag');
  api.use(cors(), compression(), disableCaching);

  for (const route of createJsonRoutes(context)) {
    api.post(`/${route.name}`, createJsonHandler(route, context.auth));
  }
  api.use(createOauthCallbackRouter(context));
  api.use(createPhotoFileRouter(context));
  api.use(createPageRouter(context));

  api.use(handleUnknownRoute, handleError);
  return api;
}
