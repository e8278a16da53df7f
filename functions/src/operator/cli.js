import { getAuth } from 'firebase-admin/auth';

import { connectFirestore } from '../cli/connectFirestore.js';
import { runCommand } from '../cli/runCommand.js';
import { systemClock } from '../domain/index.js';
import { executeCommand } from './commands.js';
import { parseArguments, USAGE } from './parseArguments.js';

await runCommand(async (args) => {
  const invocation = parseArguments(args);
  if (!invocation) {
    console.log(USAGE);
    return;
  }
  const db = await connectFirestore(invocation.projectId);
  console.log(await executeCommand({ db, auth: getAuth(), clock: systemClock }, invocation));
});
