import { cleanText, toSingleLine } from './fields/text.js';

const SINGLE_LINE_COLUMNS = [
  'id',
  'title',
  'category',
  'start',
  'startTime',
  'end',
  'endTime',
  'venue',
  'address',
  'town',
  'lat',
  'lng',
  'price',
  'setting',
  'url',
  'organiser',
];

// What people and spreadsheet formulas leave in a cell that has no value.
const PLACEHOLDER_PATTERN = /^([-–—.?]+|n\/[ad]|na|nan|null|#n\/[ad]|#[¡¿]?[a-z/0]+[!?])$/i;

function normaliseCell(text) {
  const cell = text ? cleanText(text) : '';
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

/** Returns clean text for every column; a missing cell is the empty string. */
export function normaliseCells(rawCells) {
  const cells = { description: normaliseCell(rawCells.description) };
  for (const column of SINGLE_LINE_COLUMNS) {
    cells[column] = toSingleLine(normaliseCell(rawCells[column]));
  }
  return cells;
}
