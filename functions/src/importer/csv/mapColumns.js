import { normaliseText } from '../../domain/index.js';
import { createSynonymMap } from '../fields/createSynonymMap.js';

// Outputs of normaliseHeader in Catalan, Spanish and English, the most specific first. Model-labelled.
const COLUMN_BY_HEADER = createSynonymMap({
  id: 'id, identificador, identifier, codi, codigo, code, referencia, reference, ref',
  title:
    'title, titol, titulo, denominacio, nom, nombre, name, activitat, actividad, activity, acte, acto, esdeveniment, evento, event',
  description:
    'description, descripcio, descripcion, resum, resumen, summary, detalls, detalles, details',
  category: 'category, categoria, categories, categorias, tipus, tipologia, tipo, type',
  start: `start, startdate, datestart, startat, starts, startdatetime, inici, datainici, diainici, datahorainici,
    inicio, fechainicio, diainicio, fechahorainicio, comienzo, datetime, datahora, fechahora, date, data, fecha, day, dia, from, des, desde`,
  startTime:
    'starttime, timestart, horainici, horainicio, time, hora, hour, hours, horari, horario',
  end: `end, enddate, dateend, endat, ends, enddatetime, fi, datafi, diafi, datahorafi, final, datafinal, datafinalitzacio,
    fin, fechafin, diafin, fechahorafin, fechafinal, fechafinalizacion, to, until, fins, hasta`,
  endTime: 'endtime, timeend, horafi, horafin, horafinal, horafinalitzacio, horafinalizacion',
  venue:
    'venue, espai, espacio, equipament, equipamiento, lloc, lugar, place, ubicacio, ubicacion, location',
  address: 'address, adreca, direccio, direccion',
  town: 'town, municipi, municipio, municipality, poblacio, poblacion, localitat, localidad, ciutat, ciudad, city, poble, pueblo, vila',
  lat: 'lat, latitud, latitude',
  lng: 'lng, lon, long, longitud, longitude',
  price:
    'price, preu, precio, prices, preus, precios, import, importe, cost, tarifa, entrada, entrades, entradas',
  setting:
    'setting, entorn, entorno, ambient, ambiente, interiorexterior, exteriorinterior, indooroutdoor, outdoorindoor, tipusespai, tipoespacio',
  url: 'url, enllac, enlace, link, web, website, paginaweb, llocweb, sitioweb, paginaoriginal, originalpage, mesinformacio, masinformacion',
  organiser: `organiser, organizer, organitzador, organizador, organitza, organiza, organitzacio, organizacion,
    entitatorganitzadora, entidadorganizadora, entitat, entidad`,
});

const DATE_HEADERS = ['date', 'data', 'fecha', 'day', 'dia'];
const START_HEADERS = ['start', 'starts', 'inici', 'inicio', 'comienzo', 'from', 'des', 'desde'];

const FILLER_WORD_PATTERN = /\b(d|de|del|l|la|el|a|i|y|and|of|the|en|in|eur|euros)\b/g;
const ACTIVITY_WORD_PATTERN =
  /\b(activitat|actividad|activity|acte|acto|esdeveniment|evento|event)\b/g;

/** Reduces `Data d'inici`, `DATA_INICI` and `Data inici de l'acte (dd/mm/aaaa)` to `datainici`. */
function normaliseHeader(header) {
  const words = normaliseText(header.split(/[([]/)[0]).replace(FILLER_WORD_PATTERN, '');
  return (words.replace(ACTIVITY_WORD_PATTERN, '').trim() || words).replaceAll(' ', '');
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
