import { colord } from 'colord';

import type { Colors } from '@/constants/colors';

/** The roles that an album changes. `backgroundTint` is left to `TintedBackground`'s animation. */
const MIXED_ROLES = ['background', 'card', 'inset', 'glass', 'accent', 'accentSoft'] as const;

function mixColor(startColor: string, endColor: string, fraction: number): string {
  const start = colord(startColor).toRgb();
  const end = colord(endColor).toRgb();
  const mixChannel = (channel: keyof typeof start): number =>
    start[channel] + (end[channel] - start[channel]) * fraction;
  const [r, g, b, a] = (['r', 'g', 'b', 'a'] as const).map(mixChannel);
  return colord({ r, g, b, a }).toRgbString();
}

/** Returns the colours at `fraction` (0 to 1) of the way from `start` to `end`. */
export function mixColors(start: Colors, end: Colors, fraction: number): Colors {
  const colors = { ...end };
  for (const role of MIXED_ROLES) colors[role] = mixColor(start[role], end[role], fraction);
  return colors;
}
