import { describe, expect, it } from 'vitest';
import { matchByTitle } from './title-matching.ts';

/** Returns the index in `sources` that each of `targets` is matched with, or -1. */
function getMatchIndexes(targets: string[], sources: string[]) {
  const sourceItems = sources.map((title, index) => ({ title, index }));
  const targetItems = targets.map((title) => ({ title }));
  return matchByTitle(targetItems, sourceItems).map((match) => match?.index ?? -1);
}

describe('matchByTitle', () => {
  it('failure case 10: a decorated title finds its row', () => {
    const matches = getMatchIndexes(['Opener', 'Salt And Rain'], ['Salt & Rain - 2015 Remaster']);
    expect(matches).toEqual([-1, 0]);
  });

  it('failure case 10: the qualifier decides between a demo and a studio take', () => {
    const rows = ['Salt And Rain', 'Salt And Rain (Demo)'];
    const sources = ['Salt & Rain - Demo', 'Salt & Rain - 2015 Remaster'];
    expect(getMatchIndexes(rows, sources)).toEqual([1, 0]);
  });

  it('does not match a live version with the studio take', () => {
    expect(getMatchIndexes(['Salt'], ['Salt (Live, Remastered)'])).toEqual([-1]);
  });

  it('ignores a subtitle that only one side prints', () => {
    expect(getMatchIndexes(['Salt (And Other Spices)'], ['Salt'])).toEqual([0]);
  });

  it('pairs repeated titles in order', () => {
    expect(getMatchIndexes(['Untitled', 'Untitled'], ['Untitled', 'Untitled'])).toEqual([0, 1]);
  });

  it('keeps Japanese voicing marks distinct', () => {
    expect(getMatchIndexes(['かき'], ['かぎ'])).toEqual([-1]);
  });
});
