import { LIMITS, normaliseText, parsePriceEur } from '../../domain/index.js';

export const UNKNOWN_PRICE = { isFree: false, priceEur: null };
const FREE = { isFree: true, priceEur: null };

// These match the whole normalised text, so that "free under 12" is not free.
const FREE_SUBJECT =
  '(preu|precio|price|entrada|entry|entrance|admission|acces|acceso|activitat|actividad|espectacle|inscripcio|inscripcion)';
const FREE_WORD = '(gratuit[ao]?|gratuites|gratis|de franc|lliure|libre|free( of charge)?)';
const BOOKING_NOTE =
  '((amb|con|cal|with) )?(reserva|inscripcio|inscripcion|invitacio|invitacion|booking)( previa| required)?';
const FREE_PATTERN = new RegExp(
  `^(${FREE_SUBJECT} )*${FREE_WORD}( [iy] ${FREE_WORD})?( ${FREE_SUBJECT})?( ${BOOKING_NOTE})?$`,
);

// A space between thousands, or a final full stop.
const AMOUNT_PADDING_PATTERN = /(?<=^\d) (?=\d{3}\b)|\.$/g;
const AMOUNT_PATTERN = /\d ?(€|eur)|€ ?\d/i;
const LEADING_PRICE_PATTERN =
  /^(?:(?:preus?|precios?|price|entrada|entrades|tarifa|tiquet|únic|única|único):? )*(?<generalLabel>(?:general|normal|adults?|adultos):? )?(?<amount>€ ?\d+(?:[.,]\d+)*|\d[\d.,'’]* ?(?:€|euros?))(?<rest>.*)$/is;
const CONTINUED_PRICE_PATTERN = /^ ?([-–/]|a|i|y|o|to|or) ?€? ?\d/i;

export function hasAmount(text) {
  return AMOUNT_PATTERN.test(text);
}

/** Returns the amount that opens the text, if it is the only one or is labelled as general. */
function findLeadingAmount(text) {
  const { generalLabel, amount, rest } = LEADING_PRICE_PATTERN.exec(text)?.groups ?? {};
  if (!amount || CONTINUED_PRICE_PATTERN.test(rest)) return null;
  // "0 € for members" does not make the activity free.
  return generalLabel || !hasAmount(rest) ? parsePriceEur(amount) || null : null;
}

/** Returns `{ isFree, priceEur }`, or null unless the text states one price for the general public. */
export function parsePrice(text) {
  const priceEur =
    parsePriceEur(text.replace(AMOUNT_PADDING_PATTERN, '')) ?? findLeadingAmount(text);
  if (priceEur === null) return FREE_PATTERN.test(normaliseText(text)) ? FREE : null;
  if (priceEur === 0) return FREE;
  return priceEur <= LIMITS.priceEur.max ? { isFree: false, priceEur } : null;
}
