import { InputError } from '../../cli/InputError.js';
import { assertRowCount } from '../assertRowCount.js';
import { mapRecord } from './mapRecord.js';

const DEFAULT_ORGANISER = 'Agenda Cultural de Catalunya';
const ATTRIBUTION =
  'Agenda Cultural de Catalunya, Departament de Cultura, Generalitat de Catalunya';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new InputError(`The file is not valid JSON. Download it again. (${cause.message})`, {
      cause,
    });
  }
}

/** Returns the `{ rows, warnings }` of the Generalitat's data set rhpv-yr4f, as its API serves it. */
export function readGeneralitatAgenda(text, { organiser = DEFAULT_ORGANISER }) {
  const records = parseJson(text);
  const isAgenda =
    Array.isArray(records) &&
    (records.length === 0 || records.some((record) => record?.denominaci));
  if (!isAgenda) {
    throw new InputError(
      'The file is not the Agenda Cultural: expected a JSON array of records with "codi", "denominaci" and "data_inici".',
    );
  }
  assertRowCount(records.length);

  const rows = records.map((record, index) => {
    const { cells, ...row } = mapRecord(record ?? {});
    return {
      ...row,
      position: `record ${index + 1}`,
      cells: { ...cells, organiser },
      attribution: ATTRIBUTION,
    };
  });
  return { rows, warnings: [] };
}
