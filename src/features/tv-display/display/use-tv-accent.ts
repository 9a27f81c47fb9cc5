import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { useColors } from '@/hooks/use-colors';

extend([a11yPlugin]);

/** Gives large text 3:1 on the scrim over a white frame. */
const MIN_LUMINANCE = 0.4;
const LIGHTNESS_STEP = 0.02;

/** The album's accent, lightened for the TV. */
export function useTvAccent(): string {
  let accent = colord(useColors().accent);
  while (accent.luminance() < MIN_LUMINANCE) accent = accent.lighten(LIGHTNESS_STEP);
  return accent.toHex();
}
