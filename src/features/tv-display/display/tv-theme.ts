/** Font sizes and line heights in units of `TvMetrics`. None is under 2.2. */
export const TV_TEXT_VARIANTS = {
  hero: { size: 8, lineHeight: 9, fontWeight: '800', tracking: -0.025 },
  title: { size: 6, lineHeight: 6.9, fontWeight: '800', tracking: -0.02 },
  compactTitle: { size: 4.6, lineHeight: 5.5, fontWeight: '800', tracking: -0.015 },
  headline: { size: 3.9, lineHeight: 4.9, fontWeight: '600', tracking: -0.01 },
  body: { size: 2.8, lineHeight: 3.8, fontWeight: '500', tracking: 0 },
  strongBody: { size: 2.8, lineHeight: 3.8, fontWeight: '700', tracking: 0 },
  caption: { size: 2.4, lineHeight: 3.2, fontWeight: '600', tracking: 0 },
  overline: { size: 2.2, lineHeight: 3, fontWeight: '700', tracking: 0.1 },
} as const;

export type TvTextVariant = keyof typeof TV_TEXT_VARIANTS;

export const TV_COLORS = {
  background: '#000000',
  text: '#FFFFFF',
  secondaryText: 'rgba(255, 255, 255, 0.76)',
  fill: 'rgba(255, 255, 255, 0.14)',
  barTrack: 'rgba(255, 255, 255, 0.24)',

  /** Keeps `secondaryText` at 4.5:1 over a white frame. */
  scrim: 'rgba(0, 0, 0, 0.66)',
  clearScrim: 'rgba(0, 0, 0, 0)',
} as const;

export const TV_FADE_MS = 600;

const MAX_TITLE_LENGTHS = { hero: 15, title: 36 };

/** Long titles step down in size, so that they leave room for the track list. */
export function getTitleVariant(title: string): TvTextVariant {
  if (title.length <= MAX_TITLE_LENGTHS.hero) return 'hero';
  return title.length <= MAX_TITLE_LENGTHS.title ? 'title' : 'compactTitle';
}
