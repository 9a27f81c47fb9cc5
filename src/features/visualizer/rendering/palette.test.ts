import * as fc from 'fast-check';

import { PALETTES } from '@test/visualizer/software-graphics';

import { deriveShaderColors } from './palette';

const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function splitColors(values: number[]): number[][] {
  return [0, 3, 6, 9, 12].map((start) => values.slice(start, start + 3));
}

it('gives any palette a dark shadow and visible band colours', () => {
  fc.assert(
    fc.property(fc.array(hexColor, { maxLength: 5 }), (palette) => {
      const [shadow, ...lights] = splitColors(deriveShaderColors(palette));

      expect(Math.max(...shadow)).toBeLessThan(0.02);
      lights.forEach((color) => expect(Math.max(...color)).toBeGreaterThan(0.25));
    }),
    { seed: 1 },
  );
});

it('keeps a monochrome cover grey', () => {
  for (const [red, green, blue] of splitColors(deriveShaderColors(PALETTES.monochrome))) {
    expect([green, blue]).toEqual([red, red]);
  }
});

it('keeps the hue of a cover with one dark colour', () => {
  const bandColors = splitColors(deriveShaderColors(['#000000', '#0A1E3C', '#111111'])).slice(1, 4);

  bandColors.forEach(([red, , blue]) => expect(blue).toBeGreaterThan(red));
});
