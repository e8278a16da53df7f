import { runWithEmulators } from './runWithEmulators.js';
import { writeFunctionsEnvironment } from './writeFunctionsEnvironment.js';

await writeFunctionsEnvironment('127.0.0.1');
await runWithEmulators(['auth', 'firestore', 'functions'], ['jest', ...process.argv.slice(2)]);
