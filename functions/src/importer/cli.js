import path from 'node:path';
import { parseArgs } from 'node:util';

import { connectFirestore, isFirestoreEmulatorRunning } from '../cli/connectFirestore.js';
import { InputError } from '../cli/InputError.js';
import { runCommand } from '../cli/runCommand.js';
import { findTown, systemClock } from '../domain/index.js';
import { formatReport, formatReportAsJson } from './formatReport.js';
import { importAgenda } from './importAgenda.js';

const USAGE =
  'Usage: npm run import -- FILE [--organiser NAME] [--town NAME] [--dry-run] [--prune] [--encoding NAME] [--project ID] [--json]';

const OPTIONS = {
  organiser: { type: 'string' },
  town: { type: 'string' },
  'dry-run': { type: 'boolean' },
  prune: { type: 'boolean' },
  encoding: { type: 'string' },
  project: { type: 'string' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

// Firestore allows 500 writes a second to a collection with a sequential indexed field.
const REAL_PROJECT_THROTTLE = { maxWritesPerSecond: 400, concurrency: 2 };

function printProgress({ completedCount, totalCount }) {
  const isOverwritten = process.stderr.isTTY && completedCount < totalCount;
  process.stderr.write(`Written ${completedCount} of ${totalCount}${isOverwritten ? '\r' : '\n'}`);
}

async function connectIfNeeded(projectId, isDryRun) {
  if (!isDryRun || projectId || (await isFirestoreEmulatorRunning()))
    return connectFirestore(projectId);
  console.error('The emulators are not running, so this dry run counts every valid row as new.');
  return null;
}

async function main(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new InputError(`Expected one FILE. ${USAGE}`);
  if (values.town && !findTown(values.town)) {
    throw new InputError(`--town ${values.town} is not the full name of a municipality.`);
  }
  // Without the `--`, npm takes --dry-run as its own option and the import would write.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';

  const options = {
    // npm runs scripts in the repository's root and keeps the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    organiser: values.organiser,
    town: values.town,
    encoding: values.encoding,
    isDryRun,
    shouldPrune: values.prune,
    ...(values.project && REAL_PROJECT_THROTTLE),
    onProgress: printProgress,
  };
  const db = await connectIfNeeded(values.project, isDryRun);
  const report = await importAgenda({ db, clock: systemClock }, options);
  console.log(values.json ? formatReportAsJson(report) : formatReport(report, options));
  if (report.activities.length === 0) throw new InputError('The file has no valid row.');
}

await runCommand(main);
