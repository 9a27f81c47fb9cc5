import { listTracks } from '@/features/albums/list-tracks';
import { buildEvenAlbum } from '@test/listening/test-albums';

import { findTrackByTitle } from './track-titles';

function findTitle(titles: string[], title: string): string | undefined {
  const tracks = listTracks(buildEvenAlbum({ titlesBySide: { A: titles } }));
  return findTrackByTitle(tracks, title, null)?.title;
}

describe('findTrackByTitle', () => {
  it.each([
    ['Salt & Rain - 2015 Remaster', 'Salt And Rain'],
    ['Cafe Meridian', 'Café Méridian'],
    ["Don't Look Down (feat. Ada Moss)", 'Don’t Look Down'],
    ['Harbor Lights Receding', 'Harbour Lights Receding'],
    ['Waiting For The Tide', '(Waiting For) The Tide'],
    ['夜の海 [Remastered]', '夜の海'],
    ['?', '?'],
  ])('finds "%s" in the row "%s"', (title, rowTitle) => {
    expect(findTitle(['Opener', rowTitle, 'Closer'], title)).toBe(rowTitle);
  });

  it.each([
    ['Salt & Rain - Demo', 'Salt And Rain (Demo)'],
    ['Salt & Rain (Demo) - 2015 Remaster', 'Salt And Rain (Demo)'],
    ['Salt & Rain - 2015 Remaster', 'Salt And Rain'],
  ])('failure case 10: lets the qualifier of "%s" decide', (title, rowTitle) => {
    expect(findTitle(['Salt And Rain (Demo)', 'Salt And Rain'], title)).toBe(rowTitle);
  });

  it.each([
    ['The Long Veranda Part 2', 'The Long Veranda Part 1'],
    ['The Long Veranda II', 'The Long Veranda I'],
    ['Slack Water', 'Black Winter'],
    ['朝', '夜'],
  ])('does not take "%s" for "%s"', (title, rowTitle) => {
    expect(findTitle([rowTitle], title)).toBeUndefined();
  });

  it('chooses the nearest position among equal titles', () => {
    const album = buildEvenAlbum({ titlesBySide: { A: ['Untitled', 'Untitled', 'Untitled'] } });
    expect(findTrackByTitle(listTracks(album), 'Untitled', 2)?.position).toBe(2);
  });
});
