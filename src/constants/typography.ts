import type { TextStyle } from 'react-native';

export const TEXT_VARIANTS = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  story: { fontSize: 16, lineHeight: 25, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 11.5, lineHeight: 15, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  time: { fontSize: 12, lineHeight: 16, fontWeight: '500', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Bars with a fixed height cap their text here. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** Titles start large, and beyond this a long word no longer fits a phone. Other text scales freely. */
export const MAX_TITLE_FONT_SCALE = 1.5;

/** A longer song or album title is set one size smaller. */
export const LONG_TITLE_LENGTH = 40;

export function getTextStyle(variant: TextVariant, scale: number): TextStyle {
  const style = TEXT_VARIANTS[variant];
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
