import { colord } from 'colord';

import { useColors } from '@/hooks/use-colors';

/** Gives large text 3:1 on the scrim over a white frame. */
const MIN_LUMINANCE = 0.4;
const LIGHTNESS_STEP = 0.02;

/** The album's accent, lightened for the TV. `luminance` comes from the plugin that derive-colors adds. */
export function useTvAccent(): string {
  let accent = colord(useColors().accent);
  while (accent.luminance() < MIN_LUMINANCE) accent = accent.lighten(LIGHTNESS_STEP);
  return accent.toHex();
}
