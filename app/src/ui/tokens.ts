import type { TextStyle } from 'react-native';

const dark = {
  ground: '#0B0E11',
  surface: '#13181D',
  pressed: '#1D252C',
  line: '#28323B',
  outline: '#66757F',
  text: '#EAF0F3',
  muted: '#9AA8B2',
  accent: '#3FD2F0',
  accentPressed: '#86E4F7',
  onAccent: '#04161B',
  wash: '#0E2A32',
  good: '#5BD68C',
  warning: '#F5B942',
  danger: '#FF7A70',
  goodWash: '#10241A',
  warningWash: '#28210F',
  dangerWash: '#2B1716',
  scrim: '#000000B3',
};

export type Colors = typeof dark;

const light: Colors = {
  ground: '#F4F6F7',
  surface: '#FFFFFF',
  pressed: '#E6EBEE',
  line: '#D5DCE1',
  outline: '#7C8992',
  text: '#0E1519',
  muted: '#505E68',
  accent: '#006A85',
  accentPressed: '#00536A',
  onAccent: '#FFFFFF',
  wash: '#DDF1F6',
  good: '#136C39',
  warning: '#855300',
  danger: '#B3261E',
  goodWash: '#E3F5E9',
  warningWash: '#FFF3D1',
  dangerWash: '#FDEAE8',
  scrim: '#0E151980',
};

export const COLORS = { dark, light };
export type Scheme = keyof typeof COLORS;

/** A pie's slices, largest first. Green, amber and red are left to status. */
export const SERIES: Record<Scheme, string[]> = {
  dark: [dark.accent, '#5B8DEF', '#B9A2FF', '#E87BC4', '#C4EEF7', '#1F8CA3'],
  light: [light.accent, '#4C86EE', '#6A3FC0', '#CF5AA6', '#12344D', '#2FA0BA'],
};

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'good' | 'warning' | 'danger';

const regular = { fontFamily: 'Barlow', fontWeight: '400' } as const;
const semibold = { fontFamily: 'Barlow', fontWeight: '600' } as const;
const timecode = { fontFamily: 'IBM Plex Mono', fontWeight: '500' } as const;

export const TYPE = {
  hero: { ...timecode, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  figure: { ...timecode, fontSize: 17, lineHeight: 22, letterSpacing: -0.4 },
  digits: { ...timecode, fontSize: 14, lineHeight: 18, letterSpacing: -0.2 },
  count: { ...timecode, fontSize: 12, lineHeight: 16 },
  title: { ...semibold, fontSize: 22, lineHeight: 28 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  strong: { ...semibold, fontSize: 16, lineHeight: 22 },
  caption: { ...regular, fontSize: 14, lineHeight: 18 },
  small: { ...semibold, fontSize: 12, lineHeight: 16 },
  label: { ...semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
} satisfies Record<string, TextStyle>;

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;

export const SIZE = {
  gutter: 16,
  wideGutter: 32,
  radius: 4,
  sheetRadius: 8,
  target: 44,
  control: 48,
  row: 56,
  sidebar: 232,
  form: 560,
  page: 1120,
  /** From this width on: a sidebar, and panes side by side. */
  wide: 900,
} as const;
