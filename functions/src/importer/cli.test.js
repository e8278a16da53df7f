import { spawnSync } from 'node:child_process';

import { buildCsv, setUpAgendaFiles } from '../../testing/setUpAgendaFiles.js';

const { writeAgendaFile } = setUpAgendaFiles();

function runImportCommand(...args) {
  return spawnSync(process.execPath, [require.resolve('./cli.js'), ...args], { encoding: 'utf8' });
}

test('the command prints the skipped rows as plain text, then the counts', async () => {
  const filePath = await writeAgendaFile(buildCsv([{ organiser: '' }, { start: 'demà\u202e' }]));

  const { status, stdout } = runImportCommand(
    filePath,
    '--dry-run',
    '--organiser',
    'Coral de prova',
  );

  expect(status).toBe(0);
  expect(stdout).toContain('line 3: start "demà\\u202e" is not a valid date');
  expect(stdout).toMatch(/1 created, 0 updated, 0 unchanged, 1 skipped\.\n$/);
});

test.each([
  [['missing.csv', '--dry-run'], /^Error: Cannot read .*missing\.csv.*\n$/],
  [['agenda.csv', '--purge'], /^Error: Unknown option '--purge'.*\n$/],
])('the arguments %j fail with one line', (args, expectedOutput) => {
  const { status, stderr } = runImportCommand(...args);

  expect(status).toBe(1);
  expect(stderr).toMatch(expectedOutput);
});
