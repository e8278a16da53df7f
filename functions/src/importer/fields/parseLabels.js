import { normaliseText } from '../../domain/index.js';
import { createSynonymMap } from './createSynonymMap.js';

// Normalised words in Catalan, Spanish and English. Model-labelled.
const CATEGORY_BY_WORD = createSynonymMap({
  culture: `culture, cultura, cultural, art, arte, exposicio, exposicion, exhibition, cinema, cine,
    film, audiovisual, projeccio, proyeccion, conferencia, conferencies, xerrada, xerrades, charla,
    talk, literatura, llibre, libro, lectura, poesia`,
  nature: `nature, natura, naturaleza, ambient, ambiente, excursio, excursion, sortida, sortides,
    senderisme, senderismo, caminada, caminades, caminata, hike, hiking`,
  sports: `sport, esport, esportiu, esportiva, esportives, deporte, deportivo, deportiva, cursa, curses,
    carrera, futbol, basquet, baloncesto, ciclisme, ciclismo, btt, ioga, yoga`,
  gastronomy: `gastronomy, gastronomia, gastronomic, gastronomica, gastronomico, gastronomiques, food,
    tast, cata, degustacio, degustacion, tapes, tapas, dinar, sopar, comida, cena, calcotada`,
  workshops: 'workshop, taller, curs, curso, course, formacio, formacion',
  heritage: 'heritage, patrimoni, patrimonio, museu, museo, visita, visites, ruta, rutes',
  games: 'game, joc, juego, escacs, ajedrez, quina, bingo, gimcana, gincana',
  charity: `charity, solidaritat, solidaridad, solidari, solidario, solidaria, solidaries, benefic,
    benefico, benefica, donacio, donacion, voluntariat, voluntariado`,
  music: 'music, musica, musical, concert, concierto, opera, jazz, coral, havaneres, habaneras',
  theatre: `theatre, theater, teatre, teatro, esceniques, escenicas, dansa, danza, dance, circ, circo,
    circus, magia, titelles, titeres, monoleg, monologo, espectacle, espectaculo`,
  festival: `festival, festa, festes, fiesta, fira, fires, feria, fair, mercat, mercado, carnaval,
    tradicio, tradicion, sardana, sardanes, casteller, gegant, correfoc, cercavila, pasacalles,
    cavalcada, cabalgata, revetlla, verbena, ball, baile`,
  family: `family, familia, families, familiar, infantil, infancia, kids, children, conte, contacontes,
    cuentacuentos`,
  other: 'other, altre, otro, otra',
});

// These words yield to any other: `Ruta de tapes` is gastronomy.
const GENERIC_WORD_PATTERN = /\b(arts?|artes|rut[ae]s?|espectac\w+|festivals?)\b/g;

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
  const specificText = normaliseText(text).replace(GENERIC_WORD_PATTERN, '');
  return findValues(CATEGORY_BY_WORD, `${specificText} ${text}`)[0] ?? null;
}

/** Returns null if the text names neither setting, or both. */
export function parseSetting(text) {
  const settings = findValues(SETTING_BY_WORD, text);
  return settings.length === 1 ? settings[0] : null;
}
