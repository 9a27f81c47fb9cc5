import { describe, expect, it } from 'vitest';
import { stripDiscogsMarkup } from './discogs-markup.ts';

describe('stripDiscogsMarkup', () => {
  it.each([
    ['[b]Bold[/b] and [I]italic[/I]', 'Bold and italic'],
    ['By [a=Ada (2)] for [l=Barn [UK]]', 'By Ada for Barn [UK]'],
    ['See [url=https://example.com/a?b=1]this copy[/url]', 'See this copy'],
    ['Pressed by [l7]', 'Pressed by Barn'],
    ['Like [r=48] and [m9]', 'Like Discogs release 48 and Discogs master 9'],
    ['Like [r=https://www.discogs.com/release/48-Harvest]', 'Like Discogs release 48'],
    ['With [a123]', 'With Discogs artist 123'],
    ['Total [66:10], live on [A1] [sic]', 'Total [66:10], live on [A1] [sic]'],
  ])('converts %j', (text, expected) => {
    expect(stripDiscogsMarkup(text, new Map([[7, 'Barn']]))).toBe(expected);
  });
});
