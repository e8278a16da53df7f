import { DEFAULT_LANGUAGE, LIMITS } from '../domain/index.js';
import { parseCategory, parseSetting } from './fields/parseLabels.js';
import { parseLocation } from './fields/parseLocation.js';
import { parsePrice, UNKNOWN_PRICE } from './fields/parsePrice.js';
import { parseSchedule } from './fields/parseSchedule.js';
import { parseUrl } from './fields/parseUrl.js';
import { quoteValue, truncateText } from './fields/text.js';
import { memoise } from './memoise.js';
import { RowError } from './RowError.js';

const MAX_NOTES_LENGTH = 2000;

const OPTIONAL_COLUMNS = {
  category: {
    parse: memoise(parseCategory),
    warning: 'is not a known category; "other" was used.',
  },
  setting: { parse: parseSetting, warning: 'is not "outdoor" or "indoor"; it was dropped.' },
  url: { parse: parseUrl, warning: 'is not an http or https URL; it was dropped.' },
  price: {
    parse: parsePrice,
    warning: `is not one amount from 0 to ${LIMITS.priceEur.max}, such as 8,50; it was added to the description instead.`,
  },
};

function parseOptionalCell(cells, column, warn) {
  if (!cells[column]) return null;
  const { parse, warning } = OPTIONAL_COLUMNS[column];
  const value = parse(cells[column]);
  if (value === null) warn(`${column} ${quoteValue(cells[column])} ${warning}`);
  return value;
}

function fitLength(column, text, { min = 0, max }, warn) {
  if (text.length < min) {
    const cause = text ? `${quoteValue(text)} has under ${min} characters` : 'is empty';
    throw new RowError(`${column} ${cause}.`);
  }
  if (text.length > max)
    warn(`${column} has ${text.length} characters; it was shortened to ${max}.`);
  return truncateText(text, max);
}

const joinParagraphs = (paragraphs) => paragraphs.filter(Boolean).join('\n\n');

/** Adds the notes, such as opening hours, and shortens the main text to make room for them. */
function buildDescription(text, { leadingNotes, trailingNotes }, warn) {
  const { max } = LIMITS.descriptionLength;
  const [prefix, suffix] = [leadingNotes, trailingNotes].map((notes) =>
    truncateText(joinParagraphs(notes), MAX_NOTES_LENGTH),
  );
  const notesLength = joinParagraphs([prefix, text, suffix]).length - text.length;
  const mainText = fitLength('description', text, { max: max - notesLength }, warn);
  return joinParagraphs([prefix, mainText, suffix]);
}

function buildAddress({ venue, address }) {
  return address.startsWith(venue) ? address : [venue, address].filter(Boolean).join(', ');
}

/**
 * Returns the activity fields of a row, or throws a RowError.
 *
 * @param {import('./readAgendaFile.js').AgendaRow} row With normalised cells.
 * @param {{ now: Date, warn: (message: string) => void }} context
 */
export function parseRow(row, context) {
  const { cells, leadingNotes = [], trailingNotes = [], attribution = null, error } = row;
  const { warn } = context;
  if (error) throw new RowError(error);
  const title = fitLength('title', cells.title, LIMITS.titleLength, warn);
  const { scheduleText, ...schedule } = parseSchedule(cells, context);
  if (!cells.organiser)
    throw new RowError('organiser is empty. Fill it in, or pass --organiser NAME.');
  const price = parseOptionalCell(cells, 'price', warn);
  const notes = {
    leadingNotes: [...leadingNotes, scheduleText, price ? '' : cells.price],
    trailingNotes,
  };

  return {
    title,
    description: buildDescription(cells.description, notes, warn),
    originalLanguage: DEFAULT_LANGUAGE,
    category: parseOptionalCell(cells, 'category', warn) ?? 'other',
    ...schedule,
    addressText: fitLength('address', buildAddress(cells), LIMITS.addressLength, warn),
    ...parseLocation(cells, context),
    setting: parseOptionalCell(cells, 'setting', warn),
    ...(price ?? UNKNOWN_PRICE),
    sourceUrl: parseOptionalCell(cells, 'url', warn),
    organiserName: fitLength('organiser', cells.organiser, LIMITS.organiserNameLength, warn),
    attribution,
  };
}
