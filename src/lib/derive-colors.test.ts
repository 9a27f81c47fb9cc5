import { Colord } from 'colord';
import * as fc from 'fast-check';

import type { Colors } from '@/constants/colors';

import { deriveColors } from './derive-colors';

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const palette = fc.array(hexColor, { minLength: 5, maxLength: 5 });
const createFlatPalette = (color: string) => Array(5).fill(color);

function getLowestTextContrast(colors: Colors) {
  const surfaces = [colors.background, colors.backgroundTint, colors.card, colors.inset];
  const texts = [colors.text, colors.secondaryText, colors.accent, colors.danger];
  const contrasts = texts.flatMap((text) =>
    surfaces.map((surface) => new Colord(text).contrast(surface)),
  );
  return Math.min(...contrasts, new Colord(colors.onAccent).contrast(colors.accent));
}

describe.each(['light', 'dark'] as const)('deriveColors in %s', (scheme) => {
  it('keeps text at 4.5:1 on every surface for any palette', () => {
    const examples = [[createFlatPalette('#000000')], [createFlatPalette('#ffffff')]];
    fc.assert(
      fc.property(palette, (colors) => getLowestTextContrast(deriveColors(colors, scheme)) >= 4.5),
      { seed: 1, numRuns: 500, examples },
    );
  });

  it('keeps text at 4.5:1 without a palette', () => {
    expect(getLowestTextContrast(deriveColors(null, scheme))).toBeGreaterThanOrEqual(4.5);
  });

  it('takes the accent hue from the most colourful entry', () => {
    const colors = deriveColors(['#111111', '#eeeeee', '#1060e0', '#777777', '#888880'], scheme);
    expect(new Colord(colors.accent).hue()).toBeCloseTo(new Colord('#1060e0').hue(), -1);
  });
});
