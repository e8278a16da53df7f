export const MAP_COLORS = {
  sea: '#0E2036',
  shallows: '#132A45',
  seaText: '#6C93C4',
  foreignLand: '#181B20',
  foreignLine: '#2A333E',
  municipalityLine: '#3E4856',
  comarcaLine: '#566178',
  faintText: '#8C95A9',
  village: '#A9B0C0',
  town: '#C9CED9',
  city: '#E8EAF0',
};

/** The fill of a municipality by its inhabitants per km², so that urban areas stand out. */
export const DENSITY_FILLS = [
  { minDensity: 2000, color: '#313848' },
  { minDensity: 400, color: '#2A333E' },
  { minDensity: 40, color: '#222F33' },
  { minDensity: 0, color: '#1D2B2C' },
];

const ANTIALIASING_COLORS = ['#6E778C', '#3D5A7D'];

/** Every colour of a tile. With at most 16, a PNG takes 4 bits a pixel. */
export const PALETTE = [
  ...new Set([
    ...Object.values(MAP_COLORS),
    ...DENSITY_FILLS.map(({ color }) => color),
    ...ANTIALIASING_COLORS,
  ]),
];
