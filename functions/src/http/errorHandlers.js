import * as logger from 'firebase-functions/logger';

import { ApiError } from '../domain/index.js';

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  // Express throws URIError for a path parameter with invalid percent-encoding.
  if (error.name === 'URIError') return new ApiError('invalid_request', error.message);

  // The query string and the headers can hold an OAuth code or a token, so only the path is logged.
  logger.error(`${request.method} ${request.path} failed`, error);
  return new ApiError('internal', 'Internal server error');
}

export function handleUnknownRoute(request) {
  throw new ApiError('route_not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, fieldErrors } = toApiError(error, request);
  response.status(status).json({ error: { code, message, fieldErrors } });
}
