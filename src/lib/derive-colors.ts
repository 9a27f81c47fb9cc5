import { Colord, colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { BASE_COLORS, type Colors, type ColorScheme } from '@/constants/colors';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
/** The margin keeps accent text readable on `accentSoft` too. */
const MIN_ACCENT_CONTRAST = 5.5;
const LIGHTNESS_STEP = 0.02;
const GLASS_OPACITY = 0.72;

/** HSL lightness and the saturation limit of each tinted surface, in percent. */
const SURFACES = {
  light: { backgroundTint: [84, 70], background: [96, 30], card: [100, 0], inset: [90, 22] },
  dark: { backgroundTint: [18, 60], background: [3, 30], card: [12, 14], inset: [18, 12] },
} as const;

export function getChroma(color: Colord | string): number {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b);
}

function findMostColorful(colors: Colord[]): Colord {
  return colors.reduce((best, color) => (getChroma(color) > getChroma(best) ? color : best));
}

function tintSurface(
  source: Colord,
  [lightness, maxSaturation]: readonly [number, number],
): string {
  const { h, s } = source.toHsl();
  // HSL saturation is high even for a near-white or near-black grey; chroma is not.
  const saturation = Math.min(s, maxSaturation, getChroma(source));
  return new Colord({ h, s: saturation, l: lightness }).toHex();
}

function raiseContrast(
  color: Colord,
  surfaces: string[],
  scheme: ColorScheme,
  min: number,
): Colord {
  const roundedColor = new Colord(color.toHex());
  const isReadable = surfaces.every((surface) => roundedColor.contrast(surface) >= min);
  if (isReadable) return color;
  const next = scheme === 'dark' ? color.lighten(LIGHTNESS_STEP) : color.darken(LIGHTNESS_STEP);
  return raiseContrast(next, surfaces, scheme, min);
}

/** Derives the colour roles from an album's palette, with text at 4.5:1 on every surface. */
export function deriveColors(palette: readonly string[] | null, scheme: ColorScheme): Colors {
  const base = BASE_COLORS[scheme];
  if (palette === null) return base;

  const paletteColors = palette.map((hex) => new Colord(hex));
  const source = findMostColorful(paletteColors);
  const surfaces = {
    backgroundTint: tintSurface(source, SURFACES[scheme].backgroundTint),
    background: tintSurface(source, SURFACES[scheme].background),
    card: tintSurface(source, SURFACES[scheme].card),
    inset: tintSurface(source, SURFACES[scheme].inset),
  };
  const makeReadable = (color: Colord, min = MIN_TEXT_CONTRAST): Colord =>
    raiseContrast(color, Object.values(surfaces), scheme, min);
  // Compared after adjustment, because a darkened yellow is brown while a darkened red stays red.
  const accent = findMostColorful(
    paletteColors.map((color) => makeReadable(color, MIN_ACCENT_CONTRAST)),
  );

  return {
    ...base,
    ...surfaces,
    glass: colord(scheme === 'dark' ? surfaces.inset : surfaces.card)
      .alpha(GLASS_OPACITY)
      .toRgbString(),
    secondaryText: makeReadable(new Colord(base.secondaryText)).toHex(),
    danger: makeReadable(new Colord(base.danger)).toHex(),
    accent: accent.toHex(),
    accentSoft: accent.alpha(scheme === 'dark' ? 0.14 : 0.1).toRgbString(),
  };
}
