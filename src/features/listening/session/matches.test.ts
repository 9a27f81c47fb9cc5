import { SessionSimulator, startPlaying } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

const album = buildEvenAlbum();
const hitsAlbum = buildEvenAlbum({
  id: 'master-2',
  title: 'Hits',
  titlesBySide: { A: ['X'], B: ['Y', 'A2'] },
});
const hitsCandidate = { albumId: 'master-2', sourceId: 22, title: 'Hits', artist: '', year: 2006 };

function identify(
  title: string,
  configure: (simulator: SessionSimulator) => void,
): SessionSimulator {
  const simulator = new SessionSimulator();
  configure(simulator);
  simulator.dropNeedle(album, title);
  simulator.advance(10 * SECOND_MS);
  return simulator;
}

describe('choice of album', () => {
  it('failure case 1: shows the preferred album and offers the collection', () => {
    const { nowPlaying } = identify('A2', (simulator) => {
      simulator.answer = (match) => ({ ...match, otherAlbums: [hitsCandidate] });
    });
    expect(nowPlaying).toMatchObject({ album, otherAlbums: [hitsCandidate] });
  });

  it('stays on the current album when it is among the candidates', () => {
    const simulator = startPlaying(album, 'A1');
    const otherAlbums = [{ ...hitsCandidate, albumId: album.id }];
    simulator.answer = (match) => ({ ...match, albumId: 'master-2', otherAlbums });
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({ album, song: { albumId: album.id, title: 'A2' } });
  });

  it('failure case 5: keeps one layout when the next match names another pressing', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.answer = (match) => ({ ...match, sourceId: 4_878_030 });
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.nowPlaying.song).toMatchObject({ title: 'A2', sourceId: album.sourceId });
    expect(simulator.lookupCount).toBe(1);
  });

  it('failure case 10: highlights the row of a decorated title', () => {
    const pressing = buildEvenAlbum({
      titlesBySide: { A: ['Opener'], B: ['Reprise', 'Salt And Rain'] },
    });
    const { nowPlaying } = identify('A1', (simulator) => {
      simulator.answer = (match) => ({ ...match, trackTitle: 'Salt & Rain - 2015 Remaster' });
      simulator.lookUpAlbum = () => pressing;
    });
    expect(nowPlaying.track?.positionLabel).toBe('B2');
  });

  it('maps a translated title by its position and duration', () => {
    const { nowPlaying } = identify('A2', (simulator) => {
      simulator.lookUpAlbum = () => buildEvenAlbum({ titlesBySide: { A: ['朝', '夜'] } });
    });
    expect(nowPlaying.track?.title).toBe('夜');
  });

  it('follows the song alone when the pressing lacks it', () => {
    const simulator = identify('B2', (target) => {
      target.lookUpAlbum = () => buildEvenAlbum({ titlesBySide: { A: ['A1'] } });
    });
    expect(simulator.nowPlaying).toMatchObject({
      status: 'playing',
      song: { title: 'B2' },
      track: null,
    });
    expect(simulator.elapsedMs).toBe(10 * SECOND_MS);
  });

  it('keeps the position in the track when the user changes the album', () => {
    const simulator = startPlaying(album, 'A2');
    simulator.dispatch({ type: 'albumChanged', album: hitsAlbum, isOverLimit: false });
    expect(simulator.nowPlaying.track?.positionLabel).toBe('B2');
    expect(simulator.elapsedMs).toBe(4 * MINUTE_MS + 10 * SECOND_MS);
  });

  it('stays on the album that the user chose, although the index does not list it', () => {
    const simulator = startPlaying(album, 'A2');
    simulator.dispatch({ type: 'albumChanged', album: hitsAlbum, isOverLimit: false });
    simulator.advance(MINUTE_MS);
    expect(simulator.nowPlaying.album).toBe(hitsAlbum);
    expect(simulator.playTitles).toEqual(['A2']);
  });
});

describe('album lookup', () => {
  const failLookups = (simulator: SessionSimulator): void => {
    simulator.lookUpAlbum = () => null;
  };

  it('shows the song alone when the lookup fails', () => {
    expect(identify('A2', failLookups).nowPlaying).toMatchObject({
      status: 'playing',
      song: { title: 'A2' },
      album: null,
      hasAlbumLookupFailed: true,
    });
  });

  it('retries after 30 s', () => {
    const simulator = identify('A2', failLookups);
    simulator.lookUpAlbum = () => album;
    simulator.advance(29 * SECOND_MS);
    expect(simulator.lookupCount).toBe(1);
    simulator.advance(SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ album, hasAlbumLookupFailed: false });
  });

  it('stops retrying in Idle', () => {
    const simulator = identify('A2', failLookups);
    simulator.liftNeedle();
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.lookupCount).toBe(1);
  });

  it('discards an album that arrives after the record changed', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.dispatch({ type: 'albumLoaded', albumId: hitsAlbum.id, album: hitsAlbum });
    expect(simulator.nowPlaying.album).toBe(album);
  });
});

describe('quota', () => {
  const refuseAlbums = (simulator: SessionSimulator): void => {
    simulator.isOverLimit = (albumId) => albumId === album.id;
  };

  it('shows nothing of a refused album', () => {
    const { nowPlaying } = identify('A1', refuseAlbums);
    expect(nowPlaying).toMatchObject({ status: 'limitReached', song: null, album: null });
  });

  it('keeps to one query a track, and stays in Limit reached throughout', () => {
    const simulator = identify('A1', refuseAlbums);
    simulator.seenStatuses.clear();
    simulator.advance(15 * MINUTE_MS);
    expect(simulator.queryCount).toBe(4);
    expect([...simulator.seenStatuses]).toEqual(['limitReached']);
  });

  it('shows the current position without a query once the limit is lifted', () => {
    const simulator = identify('A1', refuseAlbums);
    simulator.advance(50 * SECOND_MS);
    simulator.dispatch({ type: 'limitLifted' });
    expect(simulator.elapsedMs).toBe(MINUTE_MS);
    expect(simulator.queryCount).toBe(1);
  });

  it('leaves Limit reached when the music stops', () => {
    const simulator = identify('A1', refuseAlbums);
    simulator.liftNeedle();
    simulator.advance(21 * SECOND_MS);
    expect(simulator.nowPlaying.status).toBe('idle');
  });
});
