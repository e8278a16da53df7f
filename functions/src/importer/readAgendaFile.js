import { readFile, stat } from 'node:fs/promises';

import { InputError } from '../cli/InputError.js';
import { LIMITS } from '../domain/index.js';
import { readCsvAgenda } from './csv/readCsvAgenda.js';
import { readGeneralitatAgenda } from './generalitat/readGeneralitatAgenda.js';

/**
 * @typedef {object} AgendaRow A row of either format, in the importer's columns.
 * @property {string} position `line 12` or `record 12`, for messages.
 * @property {Record<string, string>} cells Text by column.
 * @property {string[]} [leadingNotes] Paragraphs to put before the description.
 * @property {string[]} [trailingNotes] Paragraphs to put after it.
 * @property {string} [attribution] The credit that the source's licence requires.
 * @property {string} [error] Why the row cannot be imported, if the reader knows already.
 * @property {boolean} [isWithdrawn] The row says that its activity does not take place.
 * @property {string[]} [unalignedValues] Every value of a row that does not fit the header.
 */

const MIB = 1024 * 1024;
const WORKBOOK_PATH_PATTERN = /\.(xlsx?|ods|numbers)$/i;
const JSON_START_PATTERN = /^\s*(\[\s*)?\{\s*"/;

async function readBytes(filePath) {
  try {
    const { size } = await stat(filePath);
    if (size > LIMITS.maxImportFileBytes) {
      throw new InputError(
        `The file has ${Math.ceil(size / MIB)} MiB, and the limit is ${LIMITS.maxImportFileBytes / MIB} MiB. Split it.`,
      );
    }
    return await readFile(filePath);
  } catch (error) {
    if (!error.syscall) throw error;
    throw new InputError(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  }
}

function decodeText(bytes, encoding) {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Outside stream mode, Node 20 decodes windows-1252 as Latin-1, which has no euro sign.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch (error) {
    if (error.code === 'ERR_ENCODING_NOT_SUPPORTED') {
      throw new InputError(`--encoding ${encoding} is unknown. Try windows-1252 or utf-16le.`);
    }
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new InputError(
      `The file is not ${encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its encoding: ` +
        '--encoding windows-1252 for Excel\'s "CSV", --encoding utf-16le for its "Unicode Text".',
    );
  }
}

/** Resolves to the `rows` of a CSV or Generalitat JSON file and the `warnings` about its header. */
export async function readAgendaFile(filePath, { encoding = 'utf-8', organiser, town }) {
  if (WORKBOOK_PATH_PATTERN.test(filePath)) {
    throw new InputError(
      `${filePath} is a workbook. Save its sheet as "CSV UTF-8" and import that.`,
    );
  }
  const text = decodeText(await readBytes(filePath), encoding);
  if (text.trim() === '') throw new InputError('The file is empty.');

  const isJson = /\.json$/i.test(filePath) || JSON_START_PATTERN.test(text);
  const agenda = (isJson ? readGeneralitatAgenda : readCsvAgenda)(text, { organiser, town });
  if (agenda.rows.length === 0) throw new InputError('The file has no activities.');
  return agenda;
}
