/** Translations of some rows of sampleActivities.csv, by title. */
export const SAMPLE_TRANSLATIONS = {
  'Mercat de productes del Bages': {
    es: {
      title: 'Mercado de productos del Bages',
      description:
        'Quesos, embutidos, miel y vinos de la DO Pla de Bages, directamente de quien los hace. Por la noche, degustaciones y música en la plaza.',
    },
    en: {
      title: 'Bages farmers’ market',
      description:
        'Cheese, cured meats, honey and Pla de Bages wines, straight from their makers. Tastings and music in the square in the evening.',
    },
  },
  'Caminada al centre de Catalunya': {
    es: {
      title: 'Caminata al centro de Cataluña',
      description:
        'Ruta circular de 9 km entre bosques y masías, con desayuno en el mirador de la rosa de los vientos. Traed agua y calzado cómodo.',
    },
    en: {
      title: 'A walk to the centre of Catalonia',
      description:
        'A 9 km loop past woods and farmhouses, with breakfast at the compass-rose viewpoint. Bring water and comfortable shoes.',
    },
  },
  'Cercavila de gegants i grallers': {
    es: { title: 'Pasacalles de gigantes', description: '' },
    en: { title: 'Parade of giants', description: '' },
  },
  'Visita a la Muntanya de Sal': {
    en: {
      title: 'Inside the Salt Mountain',
      description: 'Go down into the galleries of the old mine and see how it was worked.',
    },
  },
  'Diada castellera': {
    en: {
      title: 'Human towers',
      description: 'Three of the city’s teams, three rounds and farewell pillars.',
    },
  },
};
