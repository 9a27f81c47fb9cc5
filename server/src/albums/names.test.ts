import { describe, expect, it } from 'vitest';
import { cleanName, splitSearchTitle } from './names.ts';

describe('cleanName', () => {
  it.each([
    ['Boris (3)', 'Boris'],
    ['Was (Not Was)', 'Was (Not Was)'],
    ['Class Of (1984)', 'Class Of (1984)'],
  ])('failure case 18: shows %j as %j', (name, expected) => {
    expect(cleanName(name)).toBe(expected);
  });

  it('moves a trailing article to the front', () => {
    expect(cleanName('Larks, The (2)')).toBe('The Larks');
  });
});

describe('splitSearchTitle', () => {
  it('removes suffixes and variation marks from each artist', () => {
    expect(splitSearchTitle('Ada (2) & Ben* - Duets').artist).toBe('Ada & Ben');
  });

  it('leaves later hyphens in the title', () => {
    expect(splitSearchTitle('Ada - Live - 1972').title).toBe('Live - 1972');
  });
});
