import { parseArgs } from 'node:util';

import { z } from 'zod';

import { InputError } from '../cli/InputError.js';
import { COMMANDS } from './commands.js';

const LIMIT = { default: 50, max: 10_000 };
const limitSchema = z.coerce.number().int().min(1).max(LIMIT.max).default(LIMIT.default);

const OPTIONS = {
  project: { type: 'string' },
  limit: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

function formatUsageRow(syntax, summary) {
  return `  ${syntax.padEnd(24)}${summary}`;
}

export const USAGE = [
  'Usage: npm run operator -- COMMAND [OPTIONS]',
  '',
  ...COMMANDS.map(({ name, operand, summary }) =>
    formatUsageRow(`${name} ${operand?.name ?? ''}`, summary),
  ),
  '',
  formatUsageRow('--project ID', 'Use a real Firebase project instead of the emulators'),
  formatUsageRow('--limit N', `List at most N entries (default ${LIMIT.default})`),
].join('\n');

function parseOperand({ name, operand }, operands) {
  const result = z.tuple(operand ? [operand.schema] : []).safeParse(operands);
  if (result.success) return result.data[0];
  const expected = operand ? `one ${operand.name}` : 'no operand';
  throw new InputError(`${name} takes ${expected}, received "${operands.join(' ')}"`);
}

function parseLimit(text) {
  const result = limitSchema.safeParse(text);
  if (result.success) return result.data;
  throw new InputError(`--limit must be an integer from 1 to ${LIMIT.max}, received "${text}"`);
}

/** Returns `{ command, id, limit, projectId }`, or null if the arguments ask for USAGE. */
export function parseArguments(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help || positionals.length === 0) return null;

  const [commandName, ...operands] = positionals;
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) throw new InputError(`Unknown command "${commandName}". See --help.`);
  return {
    command,
    id: parseOperand(command, operands),
    limit: parseLimit(values.limit),
    projectId: values.project,
  };
}
