import { normaliseText } from '../../domain/index.js';
import { COLUMN_BY_HEADER } from './columnHeaders.js';

const DATE_HEADERS = ['date', 'data', 'fecha', 'day', 'dia'];
const START_HEADERS = ['start', 'starts', 'inici', 'inicio', 'comienzo', 'from', 'des', 'desde'];

const FILLER_WORD_PATTERN = /\b(d|de|del|l|la|el|a|i|y|and|of|the|en|in|eur|euros)\b/g;
const ACTIVITY_WORD_PATTERN =
  /\b(activitat|actividad|activity|acte|acto|esdeveniment|evento|event)\b/g;
const FORMAT_HINT_PATTERN =
  /[([](dd|aa|yy|hh|24 ?h|d(ia|ía|ay)?\/|format|op[ct]ional|obligatori|required|(amb |con )?iva|0 ?=)[^)\]]*[)\]]/i;
// A qualifier changes what these columns hold: `Preu (socis)`, `Codi (postal)`, `Data (inscripció)`.
const STRICT_COLUMNS = ['id', 'price', 'free', 'start', 'startTime', 'end', 'endTime'];

/** Reduces `Data d'inici`, `DATA_INICI` and `Data (inici de l'acte)` to `datainici`. */
function buildHeaderKey(text) {
  const words = normaliseText(text).replace(FILLER_WORD_PATTERN, '');
  return (words.replace(ACTIVITY_WORD_PATTERN, '').trim() || words).replaceAll(' ', '');
}

/** Returns the key of the whole header, or else that of its start: `Títol` of `Títol / Título`. */
function normaliseHeader(rawHeader) {
  const header = rawHeader.replace(FORMAT_HINT_PATTERN, '');
  const wholeKey = buildHeaderKey(header);
  if (COLUMN_BY_HEADER.has(wholeKey)) return wholeKey;

  const [firstKey, qualifierKey] = header.split(/[([/]/, 2).map(buildHeaderKey);
  const column = COLUMN_BY_HEADER.get(firstKey);
  const isSynonym = column === COLUMN_BY_HEADER.get(qualifierKey);
  return isSynonym || !STRICT_COLUMNS.includes(column) ? firstKey : wholeKey;
}

/**
 * Normalises the headers, and resolves those that depend on another: `Inici` is a time beside
 * `Data`, and `Hora` is the end time after `Data fi` if an earlier column has the start time.
 */
export function normaliseHeaders(rawHeaders) {
  const headers = rawHeaders.map(normaliseHeader);
  const columns = headers.map((header) => COLUMN_BY_HEADER.get(header));
  const hasDateAlone =
    headers.some((header) => DATE_HEADERS.includes(header)) && !columns.includes('startTime');
  return headers.map((header, index) => {
    if (hasDateAlone && START_HEADERS.includes(header)) return 'starttime';
    const isSecondTime = columns[index] === 'startTime' && columns.indexOf('startTime') < index;
    return isSecondTime && columns[index - 1] === 'end' ? 'endtime' : header;
  });
}

/** Returns a Map from each of the importer's columns that headers name to its index. */
export function mapColumns(headers) {
  const normalisedHeaders = normaliseHeaders(headers);
  const indexByColumn = new Map();
  for (const [header, column] of COLUMN_BY_HEADER) {
    const index = normalisedHeaders.indexOf(header);
    if (index >= 0 && !indexByColumn.has(column)) indexByColumn.set(column, index);
  }
  return indexByColumn;
}
