const dark = {
  background: '#14121a',
  surface: '#1c1a24',
  raised: '#242230',
  border: '#2d2b38',
  // An empty progress bar on a poster's backdrop, which can be as light as `border`.
  track: '#f2ede224',
  text: '#f2ede2',
  muted: '#9d98ab',
  // `primary` fills the main action, and `accent` is its colour as text or an icon.
  primary: '#d4af56',
  onPrimary: '#14121a',
  accent: '#d4af56',
  love: '#5fb3a3',
  hate: '#e0707b',
  scrim: '#000000',
};

const light = {
  ...dark,
  background: '#f7f3ec',
  surface: '#fffdf9',
  raised: '#ece6da',
  border: '#ddd5c5',
  track: '#201d2924',
  text: '#201d29',
  muted: '#5d5869',
  accent: '#795a0e',
  love: '#1c6b5d',
  hate: '#ad3141',
};

export const palettes = { dark, light };

/** For content on top of posters and ads, which are dark in both themes. */
export const overlayColors = {
  text: dark.text,
  muted: '#d9d4cb',
  tag: 'rgba(255, 255, 255, 0.16)',
  control: 'rgba(12, 10, 16, 0.55)',
  shade: '#0c0a10',
};

export const avatarColors = ['#e3b787', '#a99be0', '#86b7e0', '#e29ab5', '#9ccf98', '#e0d27f'];

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 14, lg: 18, card: 22, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  icon: 20,
  smallIcon: 16,
  column: 480,
  // Windows shorter than this get tighter layouts.
  compactHeight: 700,
};

export const CARD_EXIT_DURATION_MS = 260;

export const shadows = { card: '0 8px 24px rgba(0, 0, 0, 0.28)' };

export const DISPLAY_FONT = 'Fredoka_600SemiBold';

export const typography = {
  display: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 35 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: DISPLAY_FONT, fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  // Safari zooms in on a field with smaller text.
  input: { fontSize: 16 },
};

/** Returns a "#rrggbb" colour with `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
