import { once } from 'node:events';

import express from 'express';

import { createApi } from '../src/createApi.js';

// The body parsers and size limit of the Cloud Functions runtime.
const parserOptions = {
  limit: '32mb',
  verify(request, response, buffer) {
    request.rawBody = buffer;
  },
};

/** Adds to pendingHandlers a promise that resolves when the handler responds, also after an abort. */
function trackHandlers(pendingHandlers) {
  return (request, response, next) => {
    const writeHead = response.writeHead.bind(response);
    const completion = new Promise((resolve) => {
      response.writeHead = (...args) => {
        pendingHandlers.delete(completion);
        resolve();
        return writeHead(...args);
      };
    });
    pendingHandlers.add(completion);
    next();
  };
}

/** Serves one instance of createApi on a free loopback port. Returns `{ baseUrl, stop }`. */
export async function startApiServer(dependencies) {
  const runtime = express();
  const server = runtime.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  const pendingHandlers = new Set();
  runtime.use(
    express.json(parserOptions),
    express.text(parserOptions),
    express.urlencoded({ ...parserOptions, extended: true }),
    express.raw({ ...parserOptions, type: '*/*' }),
    trackHandlers(pendingHandlers),
    createApi({ ...dependencies, apiBaseUrl: baseUrl }),
  );

  async function stop() {
    server.close();
    server.closeAllConnections();
    await Promise.all([once(server, 'close'), ...pendingHandlers]);
  }
  return { baseUrl, stop };
}
