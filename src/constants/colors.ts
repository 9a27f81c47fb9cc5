export type ColorScheme = 'light' | 'dark';

export interface Colors {
  scheme: ColorScheme;
  background: string;
  /** The top of the Now Playing gradient, which ends in `background`. */
  backgroundTint: string;
  card: string;
  inset: string;
  /** A translucent fill for a control's track, which works on cards and on tints. */
  track: string;
  /** A translucent fill for panels that float over content. */
  glass: string;
  /** Dims the screen behind a sheet. */
  scrim: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
  danger: string;
  dangerSoft: string;
}

export const BASE_COLORS: Record<ColorScheme, Colors> = {
  light: {
    scheme: 'light',
    background: '#F2F2F7',
    backgroundTint: '#FBE3D5',
    card: '#FFFFFF',
    inset: '#E5E5EA',
    track: 'rgba(118, 118, 128, 0.12)',
    glass: 'rgba(255, 255, 255, 0.72)',
    scrim: 'rgba(0, 0, 0, 0.42)',
    border: 'rgba(60, 60, 67, 0.18)',
    text: '#000000',
    secondaryText: '#5C5C62',
    accent: '#B03508',
    accentSoft: 'rgba(176, 53, 8, 0.1)',
    onAccent: '#FFFFFF',
    danger: '#C4150B',
    dangerSoft: 'rgba(196, 21, 11, 0.08)',
  },
  dark: {
    scheme: 'dark',
    background: '#000000',
    backgroundTint: '#33170B',
    card: '#1C1C1E',
    inset: '#2C2C2E',
    track: 'rgba(118, 118, 128, 0.2)',
    glass: 'rgba(36, 36, 40, 0.72)',
    scrim: 'rgba(0, 0, 0, 0.66)',
    border: 'rgba(255, 255, 255, 0.14)',
    text: '#FFFFFF',
    secondaryText: '#AEAEB5',
    accent: '#FF8F57',
    accentSoft: 'rgba(255, 143, 87, 0.14)',
    onAccent: '#000000',
    danger: '#FF6B61',
    dangerSoft: 'rgba(255, 107, 97, 0.14)',
  },
};

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  toast: '#3A3A3C',
  toastAction: '#FFB08A',
  vinyl: '#0D0D11',
  tonearm: '#A6A6AE',
  brandGradient: ['#FF9A4D', '#E0431A'],
  missingArtGradient: ['#8E8E96', '#48484F'],
} as const;

export const SHADOWS = {
  floating: '0 8px 24px rgba(0, 0, 0, 0.14)',
  cover: '0 16px 30px rgba(0, 0, 0, 0.3)',
  control: '0 1px 4px rgba(0, 0, 0, 0.14)',
} as const;
