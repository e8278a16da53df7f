import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';

import { OAUTH_REDIRECT_URL } from '../src/domain/index.js';

const GOOGLE_CLIENT = { googleClientId: 'mock-client-id', googleClientSecret: 'mock-secret' };
const APPLE_CLIENT = { appleServiceId: 'cat.example.service', bundleId: 'cat.example.app' };

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** The rules of Google, Apple and Firebase's side of both. A request that breaks one throws. */
function createAuthorisationServer() {
  const grants = [];
  const user = { sub: randomUUID(), email: `${randomUUID()}@example.cat`, email_verified: true };
  // A test sets `error`, `state`, `nonce` or `codeChallenge` to replace the correct value.
  const overrides = {};

  function createGrant({ state, nonce, ...request }) {
    assert(state && nonce, 'state and nonce are required');
    assert(!grants.some((grant) => grant.state === state), 'state was used before');
    assert(!grants.some((grant) => grant.nonce === nonce), 'nonce was used before');

    const grant = { ...request, state, nonce, code: randomUUID(), ...overrides };
    const claims = { ...user, aud: grant.clientId, nonce: grant.nonce };
    grant.idToken = `${encodeJson({ alg: 'none', typ: 'JWT' })}.${encodeJson(claims)}.`;
    grant.isFirst = grants.length === 0;
    grants.push(grant);
    return grant;
  }

  function createWebGrant({ client_id: clientId, redirect_uri: redirectUri, ...query }) {
    const { state, nonce, code_challenge: codeChallenge } = query;
    return createGrant({ clientId, redirectUri, state, nonce, codeChallenge });
  }

  function redeemCode(code, redirectUri) {
    const grant = grants.find((candidate) => candidate.code === code && !candidate.isRedeemed);
    assert(grant, 'code is unknown or was used before');
    assert.equal(redirectUri, grant.redirectUri);
    grant.isRedeemed = true;
    return grant;
  }

  const endpoints = {
    '/o/oauth2/v2/auth'({ query }) {
      assert.equal(query.client_id, GOOGLE_CLIENT.googleClientId);
      assert.equal(query.response_type, 'code');
      assert.equal(query.code_challenge_method, 'S256');
      assert.match(query.scope, /\bopenid\b/);
      const { state, code, error } = createWebGrant(query);
      return error ? { state, error } : { state, code };
    },
    '/token'({ body }) {
      assert.equal(body.client_secret, GOOGLE_CLIENT.googleClientSecret);
      const grant = redeemCode(body.code, body.redirect_uri);
      assert.equal(hashText(body.code_verifier, 'base64url'), grant.codeChallenge);
      return { id_token: grant.idToken };
    },
    '/auth/authorize'({ query, url }) {
      assert.match(url, /scope=name%20email/);
      assert.equal(query.client_id, APPLE_CLIENT.appleServiceId);
      assert.equal(query.response_type, 'code id_token');
      assert.equal(query.response_mode, 'form_post');
      const { state, code, error, idToken, isFirst } = createWebGrant(query);
      if (error) return { state, error };
      const profile = JSON.stringify({ name: { firstName: 'Núria', lastName: 'Vilà' } });
      return { state, code, id_token: idToken, ...(isFirst && { user: profile }) };
    },
    '/apple-sheet'({ body: { state, nonce } }) {
      const grant = createGrant({ clientId: APPLE_CLIENT.bundleId, state, nonce });
      const [givenName, familyName] = grant.isFirst ? ['Núria', 'Vilà'] : [null, null];
      return {
        user: user.sub,
        state: grant.state,
        authorizationCode: grant.code,
        identityToken: grant.idToken,
        fullName: { givenName, familyName },
      };
    },
    // Production Firebase makes this check at signInWithIdp, and the emulator does not.
    '/verify-credential'({ body }) {
      const credential = new URLSearchParams(body.postBody);
      const grant = grants.find(({ idToken }) => idToken === credential.get('id_token'));
      assert(grant, 'id_token is unknown');
      if (credential.get('providerId') === 'apple.com') {
        assert.equal(hashText(credential.get('nonce') ?? '', 'hex'), grant.nonce);
      }
      return {};
    },
    '/revoke'({ body, headers }) {
      assert.deepEqual([body.providerId, body.tokenType], ['apple.com', 'CODE']);
      assert(body.idToken, 'idToken is required');
      const grant = redeemCode(body.token, body.redirectUri);
      assert.equal(
        headers['x-ios-bundle-identifier'] ?? APPLE_CLIENT.appleServiceId,
        grant.clientId,
      );
      grant.isRevoked = true;
      return {};
    },
  };

  return { endpoints, user, overrides, grants };
}

/**
 * Serves the mock of both identity providers on a free loopback port. An authorisation endpoint
 * returns as JSON the parameters that a browser would carry to redirect_uri.
 */
export async function startMockIdentityProvider() {
  const { endpoints, ...state } = createAuthorisationServer();
  const app = express().use(express.json(), express.urlencoded(), (request, response) => {
    try {
      response.json(endpoints[request.path](request));
    } catch (error) {
      if (error.code !== 'ERR_ASSERTION') throw error;
      response.status(400).json({ error: 'invalid_grant', error_description: error.message });
    }
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    ...state,
    url,
    appleServiceId: APPLE_CLIENT.appleServiceId,
    oauthConfig: {
      ...GOOGLE_CLIENT,
      googleTokenUrl: `${url}/token`,
      appRedirectUrl: OAUTH_REDIRECT_URL,
    },
    stop: () => server.close().closeAllConnections(),
  };
}
