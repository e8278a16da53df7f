import { createTestPhone } from './createTestPhone.js';

/**
 * Returns `{ backend, phone }`, which hold a new backend and a new phone during each test.
 * @param {'startTestBackend' | 'connectFunctionsEmulator'} [backendFactoryName]
 */
export function setUpFlow(backendFactoryName = 'startTestBackend') {
  const backend = {};
  const phone = {};

  beforeEach(async () => {
    const backendFactories = await importInNode('@cercavila/functions/testing/startTestBackend.js');
    Object.assign(backend, await backendFactories[backendFactoryName]());
    Object.assign(phone, createTestPhone(backend));
  });

  afterEach(async () => {
    await phone.killApp();
    await backend.stop();
  });

  return { backend, phone };
}
