import { normaliseText } from '../../domain/index.js';
import { createSynonymMap } from './createSynonymMap.js';

// Normalised words in Catalan, Spanish and English. Model-labelled.
const CATEGORY_BY_WORD = createSynonymMap({
  culture: `culture, cultura, cultural, art, arte, exposicio, exposicion, exhibition, cinema, cine,
    film, conferencia, conferencies, xerrada, xerrades, charla, talk, literatura, llibre, libro, lectura`,
  nature:
    'nature, natura, naturaleza, excursio, excursion, senderisme, senderismo, caminada, hike, hiking',
  sports: 'sport, esport, esportiva, deporte, deportiva, cursa, curses',
  gastronomy: 'gastronomy, gastronomia, food, tast, cata',
  workshops: 'workshop, taller, curs, curso, course, formacio, formacion',
  heritage: 'heritage, patrimoni, patrimonio, visita, visites, ruta, rutes',
  games: 'game, joc, juego',
  charity:
    'charity, solidaritat, solidaridad, solidari, solidario, solidaria, solidaries, benefic, benefico, benefica',
  music: 'music, musica, concert, concierto, opera',
  theatre:
    'theatre, theater, teatre, teatro, dansa, danza, dance, circ, circo, circus, espectacle, espectaculo',
  festival: 'festival, festa, festes, fiesta, fira, fires, feria, fair, mercat, mercado, carnaval',
  family: 'family, familia, families, familiar, infantil, kids, children',
  other: 'other, altre, otro, otra',
});

const SETTING_BY_WORD = createSynonymMap({
  outdoor: 'outdoor, outside, exterior, aire, fora, fuera',
  indoor: 'indoor, inside, interior, cobert, cubierto, dins, dentro',
});

/** Returns the distinct values of the words of text, in the singular or the plural. */
function findValues(valueByWord, text) {
  const values = normaliseText(text)
    .split(' ')
    .flatMap((word) => [word, word.replace(/s$/, ''), word.replace(/es$/, '')])
    .map((word) => valueByWord.get(word));
  return [...new Set(values.filter(Boolean))];
}

/** Returns the first category that the text names, or null. */
export function parseCategory(text) {
  return findValues(CATEGORY_BY_WORD, text)[0] ?? null;
}

/** Returns null if the text names neither setting, or both. */
export function parseSetting(text) {
  const settings = findValues(SETTING_BY_WORD, text);
  return settings.length === 1 ? settings[0] : null;
}
