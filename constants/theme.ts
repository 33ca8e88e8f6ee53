import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof spacing;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = {
  /** The least that a thumb hits reliably. */
  target: 44,
  control: 52,
  addButton: 60,
  tabBar: 64,
  /** Windows narrower than this get tighter headers. */
  narrow: 360,
  /** Below this width, measured at the usual text size, a long word needs the whole line. */
  cramped: 240,
  /** The centred column of a tablet or a browser. */
  column: 640,
  /** From this width on, a side bar takes the place of the tab bar. */
  wide: 900,
  sideBar: 224,
  /** In a wide window: the column of text, and that of a screen with a grid. */
  deskColumn: 760,
  wideColumn: 1120,
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '600', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

const LARGEST_TEXT = 36;

/** What does not scroll must leave room for the content at any text size. */
export const MOST_FIXED_SCALE = 1.4;

/** Headings grow less than body text, as the system's own do, so that a word still fits its line. */
export function mostScaleOf(fontSize: number): number {
  return LARGEST_TEXT / fontSize;
}

export type Tone = 'primary' | 'warm' | 'success' | 'danger' | 'info' | 'pink' | 'teal' | 'neutral';

export interface Theme {
  scheme: 'light' | 'dark';
  background: string;
  surface: string;
  card: string;
  text: string;
  quiet: string;
  /** Fills, which carry `onPrimary`. Violet or red text takes its colour from `tones`. */
  primary: string;
  destructive: string;
  onPrimary: string;
  border: string;
  /** The edge of a field or a switch, which must reach 3:1. */
  outline: string;
  backdrop: string;
  /** Behind a full-screen picture. */
  stage: string;
  /** Tints are opaque, so a tone's text reads the same on its tint wherever that lies. */
  tones: Record<Tone, { text: string; tint: string }>;
  shadows: { card: string; floating: string; glow: string };
}

const fills = {
  primary: '#7C3AED',
  destructive: '#C81E1E',
  onPrimary: '#FFFFFF',
  stage: '#05050C',
};

const light: Theme = {
  ...fills,
  scheme: 'light',
  background: '#F5F3FF',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  text: '#1A1730',
  quiet: '#5B6170',
  border: 'rgba(124, 58, 237, 0.12)',
  outline: '#8F86B3',
  backdrop: 'rgba(26, 23, 48, 0.5)',
  tones: {
    primary: { text: '#7C3AED', tint: '#EDE7FE' },
    warm: { text: '#B43C0B', tint: '#FFEDDC' },
    success: { text: '#166534', tint: '#DDF5E4' },
    danger: { text: '#B91C1C', tint: '#FDE6E6' },
    info: { text: '#1D4ED8', tint: '#E1EBFE' },
    pink: { text: '#B4175B', tint: '#FCE5F0' },
    teal: { text: '#0F6B66', tint: '#D8F3EF' },
    neutral: { text: '#4B5060', tint: '#EAE8F3' },
  },
  shadows: {
    card: '0 2px 10px rgba(76, 29, 149, 0.05)',
    floating: '0 8px 28px rgba(124, 58, 237, 0.2)',
    glow: '0 6px 18px rgba(124, 58, 237, 0.36)',
  },
};

const dark: Theme = {
  ...fills,
  scheme: 'dark',
  background: '#080815',
  surface: '#11112A',
  card: '#1A1A38',
  text: '#F1F0FF',
  quiet: '#9490C0',
  border: 'rgba(167, 139, 250, 0.2)',
  outline: '#6E69A0',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  tones: {
    primary: { text: '#A78BFA', tint: '#2A2256' },
    warm: { text: '#FB923C', tint: '#38231F' },
    success: { text: '#4ADE80', tint: '#122E28' },
    danger: { text: '#F87171', tint: '#3B1D2D' },
    info: { text: '#7DB1FB', tint: '#19284F' },
    pink: { text: '#F78AC0', tint: '#3A1D3F' },
    teal: { text: '#45D6C3', tint: '#102D39' },
    neutral: { text: '#BDBADB', tint: '#262645' },
  },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.25)',
    floating: '0 8px 28px rgba(124, 58, 237, 0.28)',
    glow: '0 6px 20px rgba(124, 58, 237, 0.5)',
  },
};

export const themes = { light, dark };

export type TextTone = Tone | 'quiet' | 'onPrimary';

/** The colour of text or an icon; plain text without a tone. */
export function inkOf(theme: Theme, tone?: TextTone): string {
  if (!tone) return theme.text;
  return tone === 'quiet' || tone === 'onPrimary' ? theme[tone] : theme.tones[tone].text;
}
