import { createSynonymMap } from '../fields/createSynonymMap.js';

// The first match wins: audience, then the form of the activity, then its field (`ambits`).
const CATEGORY_BY_TAG = [
  ...createSynonymMap({
    family: 'infantil',
    workshops: 'cursos, tallers',
    heritage: 'rutes-i-visites',
    festival: 'festes, fires-i-mercats, carnavals, sardanes, cultura-popular, setmana-santa',
    theatre: 'teatre, dansa, circ, magia',
    music: 'concerts, opera',
    culture: 'exposicions, conferencies, literatura',
  }),
  ...createSynonymMap({
    gastronomy: 'gastronomia',
    music: 'musica',
    theatre: 'espectacles',
    festival: 'tradicional-i-popular',
  }),
];

/** Maps tags such as `agenda:categories/concerts`. The rest of a cultural agenda is `culture`. */
export function getCategory(tagList) {
  const tags = tagList.split(',').map((tag) => tag.split('/').at(-1).trim().toLowerCase());
  return CATEGORY_BY_TAG.find(([tag]) => tags.includes(tag))?.[1] ?? 'culture';
}
