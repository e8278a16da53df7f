import net from 'node:net';

import { connectFirestore } from './connectFirestore.js';

afterEach(() => jest.restoreAllMocks());

test('connectFirestore says how to start an emulator that refuses the connection', async () => {
  const error = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  jest.spyOn(net, 'connect').mockImplementation(() => new net.Socket().destroy(error));

  await expect(connectFirestore()).rejects.toMatchObject({
    name: 'InputError',
    message: expect.stringContaining('Start it with "npm run dev"'),
  });
});
