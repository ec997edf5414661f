import type { TextStyle } from 'react-native';
import { typeface } from './typeface';

export const color = {
  ground: '#0A0E14',
  field: '#131923',
  panel: '#161C26',
  lineQuiet: '#222A36',
  lineStrong: '#3A4252',
  panelEdge: '#FFFFFF12',
  veil: '#0A0E14D9',
  accent: '#FF6B00',
  accentLight: '#FF8A33',
  accentPressed: '#CC5500',
  onAccent: '#0A0D12',
  ink: '#F4F6F9',
  inkSoft: '#9AA4B2',
  inkFaint: '#7C8696',
  good: '#4ADE80',
  caution: '#FBBF24',
  danger: '#EF4444',
  /** `danger` itself falls under 4.5:1 as text on a panel. */
  dangerLight: '#FCA5A5',
  info: '#60A5FA',
  paper: '#FFFFFF',
} as const;
export type ColorName = keyof typeof color;

function tinted(base: string, ink: ColorName): { fill: string; edge: string; ink: ColorName } {
  return { fill: `${base}29`, edge: `${base}66`, ink };
}

/** Tags and notices: a 16% fill inside a 40% edge. */
export const tones = {
  neutral: tinted(color.inkSoft, 'ink'),
  accent: tinted(color.accent, 'accentLight'),
  good: tinted(color.good, 'good'),
  caution: tinted(color.caution, 'caution'),
  danger: tinted(color.danger, 'dangerLight'),
  info: tinted(color.info, 'info'),
};
export type Tone = keyof typeof tones;

export const gap = { hair: 4, tight: 8, usual: 16, wide: 24, section: 32, page: 48 } as const;
export const corner = { small: 6, control: 10, panel: 18, sheet: 24, round: 999 } as const;

/** Sized for a gloved thumb. */
export const touch = { least: 48, main: 52 } as const;
export const measure = { form: 480, page: 720 } as const;

export const textStyles = {
  hero: { fontFamily: typeface.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: typeface.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: typeface.strong, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: typeface.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: typeface.plain, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: typeface.strong, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: typeface.plain, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: typeface.strong, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: typeface.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  wordmark: { fontFamily: typeface.wordmark, fontSize: 24, lineHeight: 30 },
} as const satisfies Record<string, TextStyle>;
