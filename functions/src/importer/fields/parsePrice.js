import { LIMITS, normaliseText, parsePriceEur } from '../../domain/index.js';

export const UNKNOWN_PRICE = { isFree: false, priceEur: null };
const FREE = { isFree: true, priceEur: null };

// These match normalised text. FREE_PATTERN matches all of it, so "free under 12" is not free.
const FREE_SUBJECT =
  '(preu|precio|price|entrada|entrades|entradas|entry|entrance|admission|acces|acceso|activitats?|actividad|espectacle|inscripcio|inscripcion)';
const FREE_WORD =
  '(gratuit[aeo]?s?|gratis|de franc|sense cost|sin coste|lliure|libre|free( of charge)?)';
const BOOKING_NOTE =
  '((amb|con|cal|previa|with) )?(reserva|inscripcio|inscripcion|invitacio|invitacion|booking)( previa| required)?';
const CAPACITY_NOTE =
  '(aforament|aforo|places|plazas) limita\\w+|(fins( a)?|hasta) (completar|exhaurir)( e?l)? (aforament|aforo)';
const FREE_PATTERN = new RegExp(
  `^(${FREE_SUBJECT} )*${FREE_WORD}( [iy] ${FREE_WORD})?( ${FREE_SUBJECT})?( (${BOOKING_NOTE}|${CAPACITY_NOTE})){0,2}$`,
);

// A space between thousands, or a final full stop or dash.
const AMOUNT_PADDING_PATTERN = /(?<=^\d) (?=\d{3}\b)|\.$|[.,]-(?= ?€?$)/g;
const AMOUNT_PATTERN = /\d ?(€|eur)|€ ?\d/i;
const LEADING_PRICE_PATTERN =
  /^(?:(?:preus?|precios?|price|entrada|entrades|tarifa|tiquet|inscripción?|únic[ao]?):? )*(?<generalLabel>(?:general|normal|adults?|adultos):? )?(?<amount>€ ?\d+(?:[.,]\d+)*|\d[\d.,'’]* ?(?:€|euros?))(?: ?(?:\/|per|por) ?persona?)?(?<rest>.*)$/is;
// The amount goes on as a range, a list or cents: `5 € - 10`, `8€50`.
const CONTINUED_PRICE_PATTERN = /^( ?([-–/]|a|i|y|o|to|or) ?€? ?)?\d/i;
// A remark is a new clause or sentence. Words that continue the amount restrict it: `5 € socis`.
const CLAUSE_START_PATTERN = /^ ?[;,.(]|^ [A-ZÀ-Ú]/;
const HARMLESS_REMARK_PATTERN = /gratu[iï]t|gratis|free|inclou|incluye|includes/i;

export function hasAmount(text) {
  return AMOUNT_PATTERN.test(text);
}

/** Returns true if the text after an amount only says who is exempt, or what the price includes. */
function isHarmlessRemark(text) {
  if (text === '' || text === '.') return true;
  return CLAUSE_START_PATTERN.test(text) && HARMLESS_REMARK_PATTERN.test(text) && !hasAmount(text);
}

/** Returns the amount that opens the text, if it is unrestricted or is labelled as general. */
function findLeadingAmount(text) {
  const { generalLabel, amount, rest } = LEADING_PRICE_PATTERN.exec(text)?.groups ?? {};
  if (!amount || CONTINUED_PRICE_PATTERN.test(rest)) return null;
  // "Adults: 0 €" does not make the activity free.
  return generalLabel || isHarmlessRemark(rest) ? parsePriceEur(amount) || null : null;
}

/** Returns `{ isFree, priceEur }`, or null unless the text states one price for the general public. */
export function parsePrice(text) {
  const priceEur =
    parsePriceEur(text.replace(AMOUNT_PADDING_PATTERN, '')) ?? findLeadingAmount(text);
  if (priceEur === null) return FREE_PATTERN.test(normaliseText(text)) ? FREE : null;
  if (priceEur === 0) return FREE;
  return priceEur <= LIMITS.priceEur.max ? { isFree: false, priceEur } : null;
}
