import { CHARITY_MOTIFS } from './motifs/charity.js';
import { CULTURE_MOTIFS } from './motifs/culture.js';
import { FAMILY_MOTIFS } from './motifs/family.js';
import { FESTIVAL_MOTIFS } from './motifs/festival.js';
import { GAMES_MOTIFS } from './motifs/games.js';
import { GASTRONOMY_MOTIFS } from './motifs/gastronomy.js';
import { HERITAGE_MOTIFS } from './motifs/heritage.js';
import { MUSIC_MOTIFS } from './motifs/music.js';
import { NATURE_MOTIFS } from './motifs/nature.js';
import { OTHER_MOTIFS } from './motifs/other.js';
import { SPORTS_MOTIFS } from './motifs/sports.js';
import { THEATRE_MOTIFS } from './motifs/theatre.js';
import { WORKSHOPS_MOTIFS } from './motifs/workshops.js';
import { CLOISTER, COUNTRYSIDE, STAGE, TOWN } from './scenery.js';

/** The categories that fill real agendas have the most motifs. */
export const ARTWORK_BY_CATEGORY = {
  charity: { motifs: CHARITY_MOTIFS, scenery: TOWN },
  culture: { motifs: CULTURE_MOTIFS, scenery: CLOISTER },
  family: { motifs: FAMILY_MOTIFS, scenery: COUNTRYSIDE },
  festival: { motifs: FESTIVAL_MOTIFS, scenery: TOWN },
  games: { motifs: GAMES_MOTIFS, scenery: TOWN },
  gastronomy: { motifs: GASTRONOMY_MOTIFS, scenery: TOWN },
  heritage: { motifs: HERITAGE_MOTIFS, scenery: COUNTRYSIDE },
  music: { motifs: MUSIC_MOTIFS, scenery: STAGE },
  nature: { motifs: NATURE_MOTIFS, scenery: COUNTRYSIDE },
  other: { motifs: OTHER_MOTIFS, scenery: TOWN },
  sports: { motifs: SPORTS_MOTIFS, scenery: COUNTRYSIDE },
  theatre: { motifs: THEATRE_MOTIFS, scenery: STAGE },
  workshops: { motifs: WORKSHOPS_MOTIFS, scenery: CLOISTER },
};
