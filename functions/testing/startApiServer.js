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

/** Serves one instance of createApi on a free loopback port. Returns `{ baseUrl, stop }`. */
export async function startApiServer(dependencies) {
  const runtime = express();
  const server = runtime.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  runtime.use(
    express.json(parserOptions),
    express.text(parserOptions),
    express.urlencoded({ ...parserOptions, extended: true }),
    express.raw({ ...parserOptions, type: '*/*' }),
    createApi({ ...dependencies, apiBaseUrl: baseUrl }),
  );

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
  return { baseUrl, stop };
}
