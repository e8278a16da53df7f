/** HTTP status of each error code. The app has a translation for every code. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  oauth_failed: 400,
  photo_unreadable: 400,
  photo_too_small: 400,
  unauthenticated: 401,
  forbidden: 403,
  organiser_required: 403,
  organiser_suspended: 403,
  activity_taken_down: 403,
  account_deleting: 403,
  activity_limit: 403,
  photo_limit: 403,
  favourite_limit: 403,
  route_not_found: 404,
  activity_not_found: 404,
  photo_not_found: 404,
  activity_conflict: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  suggestion_limit: 429,
  report_limit: 429,
  internal: 500,
};

/** A failed API call: thrown by a route, serialised in the response and rethrown by the client. */
export class ApiError extends Error {
  /**
   * @param {string} code A key of STATUS_BY_ERROR_CODE, or `network` or `timeout` in the client.
   * @param {string} message Technical description.
   * @param {{ status?: number, fieldErrors?: Record<string, string>, cause?: Error }} [options]
   */
  constructor(code, message, { status = STATUS_BY_ERROR_CODE[code], fieldErrors, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors ?? {};
  }
}
