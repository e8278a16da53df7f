import { normaliseText } from '../../domain/index.js';
import { parsePrice } from '../fields/parsePrice.js';
import { stripHtml } from '../fields/stripHtml.js';
import { quoteValue } from '../fields/text.js';

const YES_PATTERN = /^(si|s|x|1|yes|y|true|cert|verdadero)$/;
const NO_PATTERN = /^(no|n|0|fals[eo]?)$/;
const WITHDRAWN_PATTERN = /^(anul|cancel|suspe|ajorna|aplaza|postpone|esborrany|borrador|draft)/;

/** Returns '' (unknown) for a price of 0 in a row that says that it is not free. */
function applyFreeFlag(price, freeFlag) {
  if (YES_PATTERN.test(freeFlag)) return price || '0';
  return NO_PATTERN.test(freeFlag) && parsePrice(price)?.isFree ? '' : price;
}

/** Folds the columns that only spreadsheets have into the importer's. */
function buildCells({ month, year, free, ...cells }) {
  if (month && year && /^\d\d?$/.test(cells.start)) {
    cells.start = `${cells.start}/${month}/${year}`;
  }
  if (free) cells.price = applyFreeFlag(cells.price ?? '', normaliseText(free));
  // Data tools write a whole number as `101.0` when its column has an empty cell.
  cells.id &&= cells.id.replace(/^(\d+)[.,]0$/, '$1');
  return {
    ...cells,
    title: stripHtml(cells.title ?? ''),
    description: stripHtml(cells.description ?? ''),
  };
}

/** Returns the AgendaRow of a record. */
export function buildRow({ line, values }, header, maxCellCount) {
  const valueByColumn = {};
  header.indexByColumn.forEach((index, column) => (valueByColumn[column] = values[index]));
  const row = { position: `line ${line}`, cells: buildCells(valueByColumn) };

  if (values.length > maxCellCount) {
    const error =
      `the row has ${values.length} cells and the header ${header.values.length}. ` +
      `Put quotation marks around each value that contains ${JSON.stringify(header.delimiter)}.`;
    return { ...row, error, unalignedValues: values };
  }
  const { status } = valueByColumn;
  if (status && WITHDRAWN_PATTERN.test(normaliseText(status))) {
    return { ...row, error: `status is ${quoteValue(status)}.`, isWithdrawn: true };
  }
  return row;
}
