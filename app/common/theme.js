export const colors = {
  background: '#101014',
  tabBar: '#0D0F14',
  surface: '#1A1C22',
  surfaceRaised: '#262933',
  border: '#23262F',
  // Outlines of inputs need a contrast of 3:1.
  controlBorder: '#666B7A',
  text: '#FFFFFF',
  textBody: '#DCDCE3',
  muted: '#A8A8B3',
  accent: '#2563EB',
  accentText: '#8AB4FF',
  accentSurface: '#16233F',
  danger: '#EF4444',
  dangerFill: '#C92A2A',
  dangerText: '#FF8A8A',
  dangerSurface: '#33181B',
  successText: '#5EE0A0',
  successSurface: '#12291F',
  warningText: '#FBC55A',
  warningSurface: '#2E2412',
  pin: '#FF5A5F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background of banners, badges and toasts. */
export const tones = {
  neutral: { color: colors.muted, backgroundColor: colors.surfaceRaised },
  info: { color: colors.accentText, backgroundColor: colors.accentSurface },
  success: { color: colors.successText, backgroundColor: colors.successSurface },
  warning: { color: colors.warningText, backgroundColor: colors.warningSurface },
  danger: { color: colors.dangerText, backgroundColor: colors.dangerSurface },
};

/** `color` is readable on every surface; `shade` is the dark ground of the category's artwork. */
export const categoryThemes = {
  culture: { color: '#B79CFF', shade: '#35256B', icon: 'color-palette' },
  nature: { color: '#6FDB8F', shade: '#14452C', icon: 'leaf' },
  sports: { color: '#4FD1F0', shade: '#0F4256', icon: 'bicycle' },
  gastronomy: { color: '#FFA35C', shade: '#5C2A10', icon: 'restaurant' },
  workshops: { color: '#4FDCC4', shade: '#0F4742', icon: 'construct' },
  heritage: { color: '#E3BE8A', shade: '#4D3620', icon: 'library' },
  games: { color: '#BFE35C', shade: '#344612', icon: 'dice' },
  charity: { color: '#FF9DB0', shade: '#5E1F33', icon: 'ribbon' },
  music: { color: '#F08CF0', shade: '#521C5C', icon: 'musical-notes' },
  theatre: { color: '#FF8378', shade: '#611A1E', icon: 'ticket' },
  festival: { color: '#FFD24D', shade: '#573D08', icon: 'sparkles' },
  family: { color: '#85B4FF', shade: '#1B3670', icon: 'balloon' },
  other: { color: '#B4BDD0', shade: '#2F3648', icon: 'shapes' },
};

export const REFRESH_CONTROL_COLORS = {
  colors: [colors.accentText],
  progressBackgroundColor: colors.surfaceRaised,
  tintColor: colors.muted,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, control: 12, card: 16, miniMap: 20, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const typography = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

/** Tab labels keep their size with large text, as on both platforms. */
export const TAB_LABEL_STYLE = {
  fontFamily: 'System',
  fontSize: 12,
  lineHeight: 16,
  fontWeight: '600',
};
