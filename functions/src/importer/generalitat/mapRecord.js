import { normaliseText } from '../../domain/index.js';
import { parseTown } from '../fields/parseLocation.js';
import { hasAmount, parsePrice } from '../fields/parsePrice.js';
import { parseTimeRange } from '../fields/parseTime.js';
import { parseUrl } from '../fields/parseUrl.js';
import { stripHtml } from '../fields/stripHtml.js';
import { cleanText, toSingleLine } from '../fields/text.js';
import { getCategory } from './getCategory.js';

// Any sign that somebody pays, or that only some people or days are free.
const PAYMENT_HINT_PATTERN =
  /\b(compra\w*|pagament|pagar|preus?|venda|taquilla|abonaments?|inclos\w*|descomptes?|excepte|algun\w*|menors|majors|socis|abonats|gratuit\w* (per|pels|fins|el|els|nomes))\b/;
const SENTENCE_BREAK_PATTERN = /(?<=\d ?h)[ .(]+(?=[A-ZÀ-Ú]|durada)/;
const CLOCK_TIME_PATTERN = /\d ?h\b|\d[.:]\d\d|\bles \d/;
const ACTIVITY_LINK_PATTERN =
  /(?:podeu consultar|més informació)(?:(?!<\/p>).){0,400}?<a [^<>]*?href="([^"]+)"/is;
// The label of a link says nothing as plain text.
const LINK_LABEL_PATTERN = /^Més informació$/gm;

/** Every field can be missing, and older years have HTML in any of them. */
function getText(record, field) {
  const value = record[field]?.url ?? record[field] ?? '';
  return cleanText(stripHtml(String(value)));
}

function getLine(record, field) {
  return toSingleLine(getText(record, field));
}

function isDeclaredFree(record, description) {
  const ticketText = `${getLine(record, 'entrades')} ${getLine(record, 'nombotoentrades')}`;
  return (
    !hasAmount(`${ticketText} ${description}`) &&
    !PAYMENT_HINT_PATTERN.test(normaliseText(ticketText))
  );
}

/** Returns '' (unknown) where the `gratuita` flag and the texts disagree. */
function getPrice(record, description) {
  const price = parsePrice(getLine(record, 'entrades'));
  const freeFlag = normaliseText(getLine(record, 'gratuita'));
  if (['si', 'true'].includes(freeFlag)) {
    return price?.isFree || isDeclaredFree(record, description) ? '0' : '';
  }
  if (price?.isFree) return freeFlag ? '' : '0';
  return String(price?.priceEur ?? '');
}

/** The hours of an activity of several days are opening hours or sessions, not its start and end. */
function getSchedule(record) {
  const [start] = getLine(record, 'data_inici').split('T');
  const [end] = getLine(record, 'data_fi').split('T');
  if (end && end !== start) return { start, end };
  const [hours, ...remarks] = getLine(record, 'horari').split(SENTENCE_BREAK_PATTERN);
  const isOnlyTime = parseTimeRange(hours) && !CLOCK_TIME_PATTERN.test(remarks.join(' '));
  return { start, startTime: isOnlyTime ? hours : '' };
}

/** Reads `agenda:ubicacions/<province>/<comarca>/<municipality>`. */
function getTown(record) {
  const tag = getLine(record, 'municipi') || getLine(record, 'comarca_i_municipi');
  const slug = /^[^/,]+\/[^/,]+\/[^/,]+\/([^/,]+)$/.exec(tag)?.[1] ?? tag;
  return parseTown(slug)?.label ?? getLine(record, 'localitat');
}

/** `url` is the venue's home page, so the links to the activity itself come first. */
function getUrl(record) {
  const [, describedLink = ''] = ACTIVITY_LINK_PATTERN.exec(record.descripcio_html) ?? [];
  return [
    getLine(record, 'urlactivitat'),
    stripHtml(describedLink),
    getLine(record, 'enllac1_url'),
    getLine(record, 'enlla_os').split(/, ?(?=http)/)[0],
    getLine(record, 'url'),
    getLine(record, 'linkbotoentrades'),
  ].find(parseUrl);
}

/** A text that gave no time or price opens the description, where the app shows it at once. */
function buildNotes(record, { startTime, price }) {
  const notes = { leadingNotes: [], trailingNotes: [] };
  function addNote(heading, text, parsedValue) {
    if (text) (parsedValue ? notes.trailingNotes : notes.leadingNotes).push(`${heading}\n${text}`);
  }
  addNote('Horari', getText(record, 'horari'), startTime);
  addNote('Entrades', getText(record, 'entrades'), price);
  return notes;
}

/** Returns the cells, notes and error of an AgendaRow for a record of the Agenda Cultural. */
export function mapRecord(record) {
  const description = getText(record, 'descripcio_html') || getText(record, 'descripcio');
  const [code, venue, address, lat, lng] = ['codi', 'espai', 'adre_a', 'latitud', 'longitud'].map(
    (field) => getLine(record, field),
  );
  const town = getTown(record);
  const placeKey = normaliseText(`${town} ${venue || address}`) || `${lat} ${lng}`;
  const isOnline = /^(virtual|en linia|online)$/.test(normaliseText(getLine(record, 'modalitat')));

  const cells = {
    id: code && `${code} ${placeKey}`,
    title: getLine(record, 'denominaci'),
    description: `${getText(record, 'subt_tol')}\n\n${description.replace(LINK_LABEL_PATTERN, '')}`,
    category: getCategory(`${getLine(record, 'tags_categor_es')},${getLine(record, 'tags_mbits')}`),
    ...getSchedule(record),
    venue,
    address,
    town,
    lat,
    lng,
    price: getPrice(record, description),
    url: getUrl(record),
  };
  return {
    cells,
    ...buildNotes(record, cells),
    error: isOnline ? 'the activity is online only, so it has no place on the map.' : undefined,
  };
}
