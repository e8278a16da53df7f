import fc from 'fast-check';

import { findNearestPlace, findTown, MAX_PLACE_RESULTS, searchPlaces } from './index.js';
import { isWithinOneEdit } from './isWithinOneEdit.js';
import { getPlaces } from './places.js';

const municipalities = getPlaces().filter((place) => place.kind === 'municipality');

describe('searchPlaces', () => {
  test.each([
    ['l’hospitalet', "l'Hospitalet de Llobregat"],
    ['seu d urgell', "la Seu d'Urgell"],
    ['mataro', 'Mataró'],
    ['Gerona', 'Girona'],
    ['st cugat', 'Sant Cugat del Vallès'],
    ['Tarragna', 'Tarragona'],
    ['Barcleona', 'Barcelona'],
    ['sant cugta', 'Sant Cugat del Vallès'],
    ['Sta. Coloma de Farners', 'Santa Coloma de Farners'],
    ['San Feliu de Guixols', 'Sant Feliu de Guíxols'],
    ['vilaseca', 'Vila-seca'],
    ['Masnou, el', 'el Masnou'],
    ['terr', 'Terrassa'],
    ['les', 'Les'],
    ['Vic, Osona', 'Vic'],
    ['gracia', 'Gràcia'],
    ['Sants, Barcelona', 'Sants'],
    ['montserrat', 'Montserrat'],
    ['nuria', 'Vall de Núria'],
    ['Barcelona, España', 'Barcelona'],
    ['girona centre', 'Girona'],
    ['gracia barc', 'Gràcia'],
    ['barri de Sants', 'Sants'],
    ['playa de aro', "Platja d'Aro"],
    ['osona', 'Vic'],
    ['maresme', 'Mataró'],
    ['garrot', 'Olot'],
  ])('%s gives %s first', (searchText, expectedLabel) => {
    expect(searchPlaces(searchText)[0].label).toBe(expectedLabel);
  });

  test('each of the 947 municipalities is the first result for its name', () => {
    const firstTowns = municipalities.map(({ label }) => searchPlaces(label)[0].town);

    expect(firstTowns).toHaveLength(947);
    expect(firstTowns).toEqual(municipalities.map(({ town }) => town));
  });

  test.each([
    ['Carrer Major 5, Vic', 'Carrer Major 5', 'Vic'],
    ['Carrer Major, 5, 08500 Vic, Barcelona', 'Carrer Major, 5', 'Vic'],
    ['Carrer Major, 5 Vic', 'Carrer Major, 5', 'Vic'],
    ['plaça major vic', 'plaça major', 'Vic'],
    ['Carrer Major 5 Vic, Espanya', 'Carrer Major 5', 'Vic'],
    ['Reus, carrer de Girona 4', 'carrer de Girona 4', 'Reus'],
    ['mercat vic', 'mercat', 'Vic'],
    ['Carrer de Girona, Barcel', 'Carrer de Girona', 'Barcelona'],
  ])('%s keeps the street and centres on the town', (searchText, label, town) => {
    const { lat, lng } = findTown(town);

    expect(searchPlaces(searchText)[0]).toMatchObject({ label, town, lat, lng, kind: 'address' });
  });

  test.each([
    '41.9831, 2.8249',
    '41,9831 2,8249',
    '41.9831° N, 2.8249° E',
    '41°58\'59.2"N 2°49\'29.6"E',
    'https://maps.example/@41.9831,2.8249,15z',
  ])('%s is read as coordinates', (searchText) => {
    expect(searchPlaces(searchText)).toMatchObject([
      { town: 'Girona', lat: expect.closeTo(41.9831, 3), lng: expect.closeTo(2.8249, 3) },
    ]);
  });

  test.each(['', ' , ', 'xyzzy', 'carrer de girona', 'calle girona', '48.8566, 2.3522'])(
    '"%s" has no result',
    (searchText) => {
      expect(searchPlaces(searchText)).toEqual([]);
    },
  );

  test('any text gives at most MAX_PLACE_RESULTS results', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (searchText) => {
        expect(searchPlaces(searchText).length).toBeLessThanOrEqual(MAX_PLACE_RESULTS);
      }),
    );
  });
});

describe('findTown', () => {
  test.each([
    ['LLEIDA', 'Lleida'],
    ['Lérida', 'Lleida'],
    ['la-seu-d-urgell', "la Seu d'Urgell"],
    ['08500 Vic', 'Vic'],
    ['Vic (Barcelona)', 'Vic'],
    ['Vilafranca', 'Vilafranca del Penedès'],
    ['Santa Coloma (Selva)', 'Santa Coloma de Farners'],
    ['Sant Feliu de Ll.', 'Sant Feliu de Llobregat'],
    ['Bellaterra', 'Cerdanyola del Vallès'],
    ['Canyelles', 'Canyelles'],
  ])('%s is in %s', (name, expectedTown) => {
    expect(findTown(name).town).toBe(expectedTown);
  });

  test.each(['', 'Santa Coloma', 'Tarragna', 'Perpinyà'])('"%s" identifies no town', (name) => {
    expect(findTown(name)).toBeNull();
  });
});

describe('findNearestPlace', () => {
  test.each([
    ['Plaça de Sants', 41.3755, 2.1357, 'Barcelona'],
    ['Via Júlia, Nou Barris', 41.4437, 2.1787, 'Barcelona'],
    ['Bogatell beach', 41.3935, 2.2075, 'Barcelona'],
    ['Bellvitge', 41.3505, 2.1105, "l'Hospitalet de Llobregat"],
    ['a field west of Lleida', 41.66, 0.5, 'Lleida'],
    ['Perpinyà, outside the index', 42.699, 2.895, 'Cantallops'],
  ])('a pin at %s has the expected town', (_, lat, lng, expectedTown) => {
    expect(findNearestPlace({ lat, lng }).town).toBe(expectedTown);
  });

  test('a pin in a neighbourhood has its label', () => {
    expect(findNearestPlace({ lat: 41.38, lng: 2.19 }).label).toBe('la Barceloneta');
  });

  test('a pin on any place of the index has the town of that place', () => {
    const places = getPlaces();

    expect(places.map((place) => findNearestPlace(place).town)).toEqual(
      places.map((place) => place.town),
    );
  });
});

test.each([
  ['girona', 'girona', true],
  ['girona', 'giroa', true],
  ['girona', 'gironna', true],
  ['girona', 'jirona', true],
  ['girona', 'giroan', true],
  ['girona', 'jerona', false],
  ['girona', 'giro', false],
])('isWithinOneEdit(%s, %s) is %s', (first, second, expected) => {
  expect(isWithinOneEdit(first, second)).toBe(expected);
});
