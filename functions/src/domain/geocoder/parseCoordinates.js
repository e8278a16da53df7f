const DECIMAL_PATTERN = /(-?\d{1,2}[.,]\d+)\s*°?\s*N?(?:\s*[,;]\s*|\s+)(-?\d{1,3}[.,]\d+)/i;
const SEXAGESIMAL_PATTERN = /(\d{1,2})\s*[°º]\s*(\d{1,2})\s*['’′]\s*(\d{1,2}(?:[.,]\d+)?)/g;

const parseDecimal = (text) => Number(text.replace(',', '.'));

function parseSexagesimal([, degrees, minutes, seconds]) {
  const angle = Number(degrees) + Number(minutes) / 60 + parseDecimal(seconds) / 3600;
  return Number(angle.toFixed(6));
}

/**
 * Returns the `{ lat, lng }` in text pasted from a maps app, or null: `41.38, 2.17`, `41,38 2,17`,
 * `41°23'14"N 2°10'12"E` or a URL that holds a decimal pair.
 */
export function parseCoordinates(text) {
  const angles = [...text.matchAll(SEXAGESIMAL_PATTERN)].map(parseSexagesimal);
  if (angles.length === 2) return { lat: angles[0], lng: angles[1] };
  const match = DECIMAL_PATTERN.exec(text);
  return match && { lat: parseDecimal(match[1]), lng: parseDecimal(match[2]) };
}
