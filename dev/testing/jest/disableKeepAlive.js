// Loading a test file can block a worker past an emulator's keep-alive timeout. Node's fetch would
// then reuse a connection that the emulator has closed.
import { Agent, setGlobalDispatcher } from 'undici';

setGlobalDispatcher(new Agent({ pipelining: 0 }));
