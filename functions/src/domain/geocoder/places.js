import { createLazyValue } from './createLazyValue.js';
import { getLocalityRows, getMunicipalityRows } from './places.generated.js';

const PROVINCE_BY_INE_PREFIX = { '08': 'Barcelona', 17: 'Girona', 25: 'Lleida', 43: 'Tarragona' };

function decodeMunicipality([ineCode, name, comarca, lat, lng, population, aliases]) {
  return {
    label: name,
    town: name,
    lat,
    lng,
    kind: 'municipality',
    detail: comarca,
    ineCode,
    comarca,
    province: PROVINCE_BY_INE_PREFIX[ineCode.slice(0, 2)],
    population,
    aliases,
  };
}

/**
 * Returns every place of the bundled index: the fields of toPlaceResult plus `ineCode`, `comarca`,
 * `province`, `population` (0 if unknown) and `aliases`.
 */
export const getPlaces = createLazyValue(() => {
  const municipalities = getMunicipalityRows().map(decodeMunicipality);
  const municipalityByCode = new Map(municipalities.map((place) => [place.ineCode, place]));
  const localities = getLocalityRows().map(([ineCode, label, kind, lat, lng, population]) => {
    const parent = municipalityByCode.get(ineCode);
    return { ...parent, label, kind, detail: parent.town, lat, lng, population, aliases: [] };
  });
  return [...municipalities, ...localities];
});

/** Returns the fields that the geocoder exposes. `detail` is a second line, such as the comarca. */
export function toPlaceResult({ label, town, lat, lng, kind, detail }) {
  return { label, town, lat, lng, kind, detail };
}
