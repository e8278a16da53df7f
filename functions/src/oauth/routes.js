import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../http/validation.js';
import { exchangeGoogleCode } from './exchangeGoogleCode.js';

const MAX_PARAMETER_LENGTH = 4096;

const parameterSchema = z.string().max(MAX_PARAMETER_LENGTH);

// `id_token` and `user` come from Apple only. Any other parameter is dropped.
const callbackSchema = z
  .object({
    code: parameterSchema,
    state: parameterSchema,
    error: parameterSchema,
    id_token: parameterSchema,
    user: parameterSchema,
  })
  .partial();

const exchangeSchema = z.object({
  code: parameterSchema.min(1),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Must be a PKCE code verifier (RFC 7636)'),
});

export function createOauthRoutes(context) {
  return [
    {
      name: 'exchangeGoogleCode',
      access: 'public',
      schema: exchangeSchema,
      handle: ({ body }) => exchangeGoogleCode(context, body),
    },
  ];
}

/** Forwards a provider's response, Google's by GET or Apple's by form POST, to the app. */
export function createOauthCallbackRouter({ oauthConfig }) {
  function redirectToApp(parameters, response) {
    const query = new URLSearchParams(parseInput(callbackSchema, parameters));
    response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
    response.status(303).location(`${oauthConfig.appRedirectUrl}?${query}`).end();
  }

  return Router()
    .get('/oauthCallback', (request, response) => redirectToApp(request.query, response))
    .post('/oauthCallback', (request, response) => redirectToApp(request.body ?? {}, response));
}
