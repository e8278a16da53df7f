import { escapeTerminalText } from './escapeTerminalText.js';
import { InputError } from './InputError.js';

function isUsageError(error) {
  return error instanceof InputError || String(error.code).startsWith('ERR_PARSE_ARGS_');
}

/**
 * Calls `main(args)` with the command-line arguments. An InputError, or an error of node:util's
 * parseArgs, prints one line and sets exit code 1. Any other error keeps its stack trace.
 */
export async function runCommand(main) {
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    if (!isUsageError(error)) throw error;
    console.error(`Error: ${escapeTerminalText(error.message)}`);
    process.exitCode = 1;
  }
}
