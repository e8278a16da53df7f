import { connectFunctionsEmulator } from '@cercavila/functions/testing/startTestBackend.js';

import { seedSampleData } from '../seed/seedSampleData.js';
import { seedTestLogins, TEST_LOGINS } from '../seed/testLogins.js';
import { enableEmailPrivacy } from './enableEmailPrivacy.js';
import { METRO_PORT } from './ports.js';
import { runExpo } from './runExpo.js';

const backend = connectFunctionsEmulator();
await enableEmailPrivacy();
const { organiser } = await seedTestLogins(backend);
const activities = await seedSampleData(backend, organiser);

console.log(`\nSeeded ${activities.length} sample activities.`);
console.log(`Browser preview: http://localhost:${METRO_PORT}`);
for (const [role, { email, password }] of Object.entries(TEST_LOGINS)) {
  console.log(`Test login (${role}): ${email} / ${password}`);
}

const startArguments = ['start', '--dev-client', `--port=${METRO_PORT}`, ...process.argv.slice(2)];
const { exitCode } = await runExpo('dev', startArguments, { reject: false, stdio: 'inherit' });
process.exitCode = exitCode;
