import { colord, type HsvColor } from 'colord';

import { getChroma } from '@/lib/derive-colors';

/** Used while no album is known. */
const DEFAULT_PALETTE = ['#FF6A2B', '#D92B6B', '#FFC163', '#3A1F7A', '#FFF1DF'];

/** Colours with less chroma than this, out of 255, count as grey. */
const MIN_CHROMA = 14;
const MAX_SATURATION = 88;
const SATURATION_GAIN = 1.35;
/** HSV value of the bass, mid and treble colours. They differ so that a grey palette has depth. */
const GREY_VALUES = [58, 80, 96];
const COLOR_VALUES = [88, 94, 100];
const GAMMA = 2.2;
const FALLBACK_TOP_GAIN = 12;

/** Brings out the hue of a dark or muted colour, and leaves a near-grey grey. */
function getVividColor(hex: string): HsvColor {
  const { h, s } = colord(hex).toHsv();
  return { h, s: Math.min(s * SATURATION_GAIN, 1.6 * getChroma(hex), MAX_SATURATION), v: 100 };
}

/** Returns three hues, darkest first. A palette with fewer repeats its strongest in lighter tints. */
function selectBandColors(palette: readonly string[]): HsvColor[] {
  const byChroma = [...palette].sort((first, second) => getChroma(second) - getChroma(first));
  const chromatic = byChroma.filter((hex) => getChroma(hex) >= MIN_CHROMA).map(getVividColor);
  if (chromatic.length === 0) {
    const { h, s } = getVividColor(byChroma[0]);
    return GREY_VALUES.map((v) => ({ h, s: s / 2, v }));
  }
  const [strongest] = chromatic;
  const tints = [0.65, 0.3].map((ratio) => ({ ...strongest, s: strongest.s * ratio }));
  return [...chromatic, ...tints]
    .slice(0, COLOR_VALUES.length)
    .sort((first, second) => colord(first).brightness() - colord(second).brightness())
    .map((color, index) => ({ ...color, v: COLOR_VALUES[index] }));
}

function toLinearRgb(color: HsvColor): number[] {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b].map((channel) => (channel / 255) ** GAMMA);
}

/**
 * Turns an album's palette into the shaders' five colours, as 15 linear RGB values: shadow, bass,
 * mid, treble and highlight. Every style draws light on dark, so a dark cover is brightened.
 */
export function deriveShaderColors(palette: readonly string[] | null): number[] {
  const [bass, mid, treble] = selectBandColors(palette?.length ? palette : DEFAULT_PALETTE);
  const shadow = { h: bass.h, s: bass.s * 0.85, v: 7 + bass.s * 0.06 };
  const highlight = { h: treble.h, s: treble.s * 0.25, v: 100 };
  return [shadow, bass, mid, treble, highlight].flatMap(toLinearRgb);
}

/** Two CSS colours, for the time before the first frame and for devices that cannot run shaders. */
export function getFallbackGradient(shaderColors: number[]): [string, string] {
  const formatShadow = (gain: number): string => {
    const [r, g, b] = shaderColors.slice(0, 3).map((value) => 255 * (gain * value) ** (1 / GAMMA));
    return colord({ r, g, b }).toHex();
  };
  return [formatShadow(FALLBACK_TOP_GAIN), formatShadow(1)];
}
