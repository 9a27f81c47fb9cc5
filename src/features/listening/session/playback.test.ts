import { SessionSimulator, startPlaying } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

const album = buildEvenAlbum();

describe('side position', () => {
  it('starts the bar at the offset of the track plus that of the match', () => {
    const simulator = startPlaying(album, 'A2');
    expect(simulator.elapsedMs).toBe(4 * MINUTE_MS + 10 * SECOND_MS);
    expect(simulator.nowPlaying.progress?.durationMs).toBe(16 * MINUTE_MS);
  });

  it('advances the bar at the measured speed', () => {
    const simulator = new SessionSimulator();
    simulator.dropNeedle(album, 'A1', { speedRatio: 1.03 });
    simulator.advance(100 * SECOND_MS);
    expect(simulator.elapsedMs).toBeCloseTo(103 * SECOND_MS, 0);
    expect(simulator.nowPlaying.measuredSpeedRatio).toBe(1.03);
  });

  it('shows no speed for a learned record', () => {
    const simulator = new SessionSimulator();
    simulator.answer = (match) => ({ ...match, isEnrolled: true });
    simulator.dropNeedle(album, 'A1');
    simulator.advance(10 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', measuredSpeedRatio: null });
  });

  it('moves the highlight by the clock before the next query', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.advance(4 * MINUTE_MS - 9 * SECOND_MS);
    expect(simulator.nowPlaying.track?.title).toBe('A2');
    expect(simulator.queryCount).toBe(1);
  });

  it('stays in Playing while it queries in the middle of a side', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.seenStatuses.clear();
    simulator.advance(10 * MINUTE_MS);
    expect([...simulator.seenStatuses]).toEqual(['playing']);
  });
});

describe('end of a side', () => {
  function playToEnd(title: string): SessionSimulator {
    const simulator = startPlaying(album, title);
    simulator.advance(4 * MINUTE_MS);
    return simulator;
  }

  it('stops the bar at 100% in Side ended', () => {
    const simulator = playToEnd('A4');
    expect(simulator.nowPlaying.status).toBe('sideEnded');
    expect(simulator.elapsedMs).toBe(16 * MINUTE_MS);
  });

  it('fills the bar when the last track is shorter than printed', () => {
    const simulator = new SessionSimulator();
    simulator.lookUpAlbum = () => buildEvenAlbum({ trackDurationMs: 5 * MINUTE_MS });
    simulator.dropNeedle(album, 'A4');
    simulator.advance(4 * MINUTE_MS + SECOND_MS);
    expect(simulator.elapsedMs).toBe(20 * MINUTE_MS);
  });

  it('still offers the next side in Idle', () => {
    const simulator = playToEnd('A4');
    simulator.advance(MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'idle', album, nextSide: { label: 'B' } });
  });

  it('offers no side after the last', () => {
    expect(playToEnd('B2').nowPlaying).toMatchObject({ status: 'sideEnded', nextSide: null });
  });

  it('places the next match on the side that holds it, without a second lookup', () => {
    const simulator = playToEnd('A4');
    simulator.dropNeedle(album, 'B1');
    simulator.advance(10 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', side: { label: 'B' } });
    expect(simulator.elapsedMs).toBe(10 * SECOND_MS);
    expect(simulator.lookupCount).toBe(1);
  });

  it('starts a new session when the next match is on another album', () => {
    const otherAlbum = buildEvenAlbum({ id: 'master-2', titlesBySide: { A: ['Other'] } });
    const simulator = playToEnd('A4');
    simulator.dropNeedle(otherAlbum, 'Other');
    simulator.advance(10 * SECOND_MS);
    expect(simulator.nowPlaying.album).toBe(otherAlbum);
  });

  it('awaits the flip from Flipped until the next match', () => {
    const simulator = playToEnd('A4');
    simulator.dispatch({ type: 'flipRequested' });
    expect(simulator.nowPlaying).toMatchObject({ isAwaitingFlip: true, nextSide: { label: 'B' } });
    simulator.dropNeedle(album, 'B1');
    simulator.advance(10 * SECOND_MS);
    expect(simulator.nowPlaying.isAwaitingFlip).toBe(false);
  });

  it('failure case 6: skips no track and keeps the side going when estimates are too short', () => {
    const simulator = new SessionSimulator();
    simulator.lookUpAlbum = () =>
      buildEvenAlbum({ trackDurationMs: MINUTE_MS, isDurationEstimated: true });
    simulator.dropNeedle(album, 'A1');
    simulator.advance(16 * MINUTE_MS - SECOND_MS);
    expect(simulator.playTitles).toEqual(['A1', 'A2', 'A3', 'A4']);
    expect(simulator.seenStatuses).not.toContain('sideEnded');
    expect(simulator.nowPlaying.progress?.isDurationEstimated).toBe(true);
  });
});

describe('modes', () => {
  it.each(['cd', 'playlist', 'radio'] as const)('follows the track in %s mode', (mode) => {
    const simulator = startPlaying(album, 'A2', mode);
    expect(simulator.elapsedMs).toBe(10 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({
      progress: { durationMs: 4 * MINUTE_MS },
      nextSide: null,
    });
  });

  it('runs on from the last track of side A in CD mode', () => {
    const simulator = startPlaying(album, 'A4', 'cd');
    simulator.advance(229 * SECOND_MS);
    simulator.dropNeedle(album, 'B1');
    simulator.advance(2 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', track: { title: 'B1' } });
  });

  it('does not guess the next track in Playlist mode', () => {
    const simulator = startPlaying(album, 'A1', 'playlist');
    simulator.advance(4 * MINUTE_MS - 5 * SECOND_MS);
    expect(simulator.nowPlaying.track?.title).toBe('A1');
  });

  it('shows the song without a layout in Radio mode', () => {
    const { nowPlaying } = startPlaying(album, 'A2', 'radio');
    expect(nowPlaying).toMatchObject({ song: { title: 'A2' }, side: null, track: null });
  });

  it('clears a finished song when the next one is not found in Radio mode', () => {
    const simulator = startPlaying(album, 'A1', 'radio');
    simulator.answer = () => 'noMatch';
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'notFound', song: null });
  });

  it('keeps the position when the mode changes', () => {
    const simulator = startPlaying(album, 'A2', 'cd');
    simulator.dispatch({ type: 'settingsChanged', mode: 'vinyl', isMicOn: true });
    expect(simulator.elapsedMs).toBe(4 * MINUTE_MS + 10 * SECOND_MS);
  });
});
