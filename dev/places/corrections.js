// What the data packages lack or misspell. Every entry is model-labelled.

/** Current official names, by the outdated name in es-atlas. */
export const RENAMED_MUNICIPALITIES = {
  "Castell-Platja d'Aro": "Castell d'Aro, Platja d'Aro i s'Agaró",
  Masarac: 'Masarac i Vilarnadal',
  'la Bisbal de Falset': 'la Bisbal de Montsant',
  'les Piles': 'les Piles de Gaià',
};

/** Spanish exonyms, former names and customary short names, by municipality. */
export const ALIASES_BY_TOWN = {
  Banyoles: ['Bañolas'],
  Barcelona: ['BCN', 'Barna'],
  'Caldes de Montbui': ['Caldas de Montbuy'],
  "Caldes d'Estrac": ['Caldetes'],
  Castelldefels: ['Castefa'],
  "Castelló d'Empúries": ['Castellón de Ampurias'],
  'Cerdanyola del Vallès': ['Sardañola del Vallés'],
  'Cornellà de Llobregat': ['Cornellà'],
  'el Prat de Llobregat': ['el Prat'],
  'Esplugues de Llobregat': ['Esplugas de Llobregat'],
  Figueres: ['Figueras'],
  Girona: ['Gerona'],
  "l'Esquirol": ['Santa Maria de Corcó'],
  "l'Hospitalet de Llobregat": ["l'Hospitalet"],
  "la Bisbal d'Empordà": ['La Bisbal del Ampurdán'],
  'la Jonquera': ['La Junquera'],
  'la Pobla de Segur': ['Puebla de Segur'],
  'la Ràpita': ['Sant Carles de la Ràpita', 'San Carlos de la Rápita'],
  "la Seu d'Urgell": ['Seo de Urgel'],
  'les Borges Blanques': ['Borjas Blancas'],
  'les Franqueses del Vallès': ['Las Franquesas del Vallés'],
  Llançà: ['Llansá'],
  Lleida: ['Lérida'],
  Mollerussa: ['Mollerusa'],
  'Mollet del Vallès': ['Mollet'],
  Montblanc: ['Montblanch'],
  'Montcada i Reixac': ['Moncada y Reixach'],
  Roses: ['Rosas'],
  Sabadell: ['SBD'],
  'Sant Adrià de Besòs': ['San Adrián de Besós'],
  'Sant Andreu de la Barca': ['San Andrés de la Barca'],
  'Sant Andreu de Llavaneres': ['Llavaneres'],
  'Sant Boi de Llobregat': ['Sant Boi', 'San Baudilio de Llobregat'],
  'Sant Cugat del Vallès': ['Sant Cugat', 'San Cucufato del Vallés'],
  'Sant Joan de les Abadesses': ['San Juan de las Abadesas'],
  'Sant Joan Despí': ['San Juan Despí'],
  'Sant Just Desvern': ['San Justo Desvern'],
  'Sant Pere de Ribes': ['San Pedro de Ribas'],
  'Sant Quirze del Vallès': ['San Quirico de Tarrasa'],
  "Sant Sadurní d'Anoia": ['San Sadurní de Noya'],
  'Sant Vicenç dels Horts': ['San Vicente dels Horts'],
  'Santa Coloma de Gramenet': ['Santa Coloma de Gramanet'],
  Tarragona: ['TGN'],
  Terrassa: ['Tarrasa'],
  Vic: ['Vich'],
  'Vielha e Mijaran': ['Vielha', 'Viella', "Vall d'Aran", 'Valle de Arán'],
  'Vilafranca del Penedès': ['Villafranca del Panadés'],
  'Vilanova i la Geltrú': ['Villanueva y Geltrú', 'VNG'],
};

/** Current spellings, by the name in GeoNames. */
export const RENAMED_LOCALITIES = {
  'Barri Gòtic': 'el Barri Gòtic',
  Eixample: "l'Eixample",
  'Las Tres Torres': 'les Tres Torres',
  'Poble Sec': 'el Poble-sec',
  'Provenals del Poblenou': 'Provençals del Poblenou',
  'Sant Pere, Santa Caterina i La Ribera': 'Sant Pere, Santa Caterina i la Ribera',
};

/** GeoNames entries that repeat another entry or a municipality. */
export const EXCLUDED_LOCALITIES = [
  'Barri de les Corts',
  'Barri de Sant Andreu',
  'La Pineda',
  'Santa Maria de Corcó',
  'Vielha',
  'Vilaseca',
];
