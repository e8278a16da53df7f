// `npm run build:markers` draws these images.
import charity from '../assets/markers/charity.png';
import culture from '../assets/markers/culture.png';
import family from '../assets/markers/family.png';
import festival from '../assets/markers/festival.png';
import games from '../assets/markers/games.png';
import gastronomy from '../assets/markers/gastronomy.png';
import heritage from '../assets/markers/heritage.png';
import music from '../assets/markers/music.png';
import nature from '../assets/markers/nature.png';
import other from '../assets/markers/other.png';
import sports from '../assets/markers/sports.png';
import theatre from '../assets/markers/theatre.png';
import workshops from '../assets/markers/workshops.png';
import cluster2 from '../assets/markers/cluster2.png';
import cluster3 from '../assets/markers/cluster3.png';
import cluster4 from '../assets/markers/cluster4.png';
import cluster5 from '../assets/markers/cluster5.png';
import cluster6 from '../assets/markers/cluster6.png';
import cluster7 from '../assets/markers/cluster7.png';
import cluster8 from '../assets/markers/cluster8.png';
import cluster9 from '../assets/markers/cluster9.png';
import cluster10 from '../assets/markers/cluster10.png';
import cluster20 from '../assets/markers/cluster20.png';
import cluster50 from '../assets/markers/cluster50.png';
import cluster100 from '../assets/markers/cluster100.png';
import cluster200 from '../assets/markers/cluster200.png';
import cluster500 from '../assets/markers/cluster500.png';
import { CLUSTER_COUNTS } from './markerLayout.js';

export { default as ORIGIN_IMAGE } from '../assets/markers/origin.png';
export { default as PIN_IMAGE } from '../assets/markers/pin.png';

export const CATEGORY_IMAGES = {
  culture,
  nature,
  sports,
  gastronomy,
  workshops,
  heritage,
  games,
  charity,
  music,
  theatre,
  festival,
  family,
  other,
};

const CLUSTER_IMAGES = {
  2: cluster2,
  3: cluster3,
  4: cluster4,
  5: cluster5,
  6: cluster6,
  7: cluster7,
  8: cluster8,
  9: cluster9,
  10: cluster10,
  20: cluster20,
  50: cluster50,
  100: cluster100,
  200: cluster200,
  500: cluster500,
};

export function getClusterImage(activityCount) {
  return CLUSTER_IMAGES[CLUSTER_COUNTS.findLast((count) => count <= activityCount)];
}
