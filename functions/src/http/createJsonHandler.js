import { ApiError, LIMITS } from '../domain/index.js';
import { authenticateRequest } from './authenticate.js';
import { parseInput } from './validation.js';

/**
 * @typedef {object} JsonRoute An operation served at `POST /<name>`.
 * @property {string} name
 * @property {'public' | 'member'} access A member route receives the verified `caller`.
 * @property {import('zod').ZodType} schema Schema of the request body.
 * @property {(request: { body, caller, authenticate }) => Promise<object>} handle Returns the
 *   response body. A public route calls `authenticate()` only where it needs the caller.
 */

function assertBodySize(request) {
  const byteCount = request.rawBody?.length ?? 0;
  if (byteCount > LIMITS.maxJsonBodyBytes) {
    throw new ApiError(
      'payload_too_large',
      `The body must be at most ${LIMITS.maxJsonBodyBytes} bytes, received ${byteCount}`,
    );
  }
}

/** @param {JsonRoute} route */
export function createJsonHandler(route, auth) {
  return async (request, response) => {
    assertBodySize(request);
    const authenticate = () => authenticateRequest(auth, request);
    const caller = route.access === 'member' ? await authenticate() : null;
    const body = parseInput(route.schema, request.body ?? {});
    response.json(await route.handle({ body, caller, authenticate }));
  };
}
