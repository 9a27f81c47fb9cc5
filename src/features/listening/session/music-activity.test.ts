import { SessionSimulator, startPlaying } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

const album = buildEvenAlbum();

describe('Idle', () => {
  it('sends no query and stays in Idle during speech', () => {
    const simulator = new SessionSimulator();
    simulator.isTalking = true;
    simulator.advance(MINUTE_MS);
    expect([...simulator.seenStatuses]).toEqual(['idle']);
    expect(simulator.queryCount).toBe(0);
  });

  it('follows exactly 20 s without music', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.liftNeedle();
    simulator.advance(20 * SECOND_MS);
    expect(simulator.nowPlaying.status).toBe('playing');
    simulator.advance(250);
    expect(simulator.nowPlaying).toMatchObject({ status: 'idle', song: null, album: null });
  });

  it.each([
    ['silent', false],
    ['full of talk', true],
  ])('failure case 9: never reaches A3 after the needle lifts in a room %s', (_, isTalking) => {
    const simulator = startPlaying(buildEvenAlbum({ trackDurationMs: 70 * SECOND_MS }), 'A2');
    simulator.advance(50 * SECOND_MS);
    simulator.liftNeedle();
    simulator.isTalking = isTalking;
    simulator.advance(19 * SECOND_MS);
    expect(simulator.nowPlaying.track?.title).toBe('A2');
    simulator.advance(2 * SECOND_MS);
    expect(simulator.nowPlaying.status).toBe('idle');
    expect(simulator.playTitles).toEqual(['A2']);
  });

  it('clears the wait', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.liftNeedle();
    simulator.advance(25 * SECOND_MS);
    simulator.dropNeedle(album, 'A3');
    simulator.advance(10 * SECOND_MS);
    expect(simulator.nowPlaying.track?.title).toBe('A3');
  });

  it('is not reached in a long passage that closes only the strict gate', () => {
    const simulator = startPlaying(album, 'A1');
    const gate = { isAudible: true, isOpen: false, isMusicSustained: true };
    simulator.dispatch({ type: 'gateRead', gate });
    simulator.nowMs += MINUTE_MS;
    simulator.dispatch({ type: 'gateRead', gate });
    expect(simulator.nowPlaying.status).toBe('playing');
  });
});

describe('closed microphone', () => {
  it('keeps the progress bar running when micOn is false', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.dispatch({ type: 'settingsChanged', mode: 'vinyl', isMicOn: false });
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'micOff', track: { title: 'A2' } });
    expect(simulator.elapsedMs).toBe(5 * MINUTE_MS + 10 * SECOND_MS);
  });

  it('sends no query and writes no play when micOn is false', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.dispatch({ type: 'settingsChanged', mode: 'vinyl', isMicOn: false });
    simulator.advance(10 * MINUTE_MS);
    expect(simulator.queryCount).toBe(1);
    expect(simulator.playTitles).toEqual(['A1']);
  });

  it('catches up with the clock after the timers were suspended', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.dispatch({ type: 'captureClosed' });
    simulator.nowMs += 9 * MINUTE_MS;
    simulator.dispatch({ type: 'captureOpened' });
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', track: { title: 'A3' } });
  });

  it('is in Idle on return when the side ended long ago', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.dispatch({ type: 'captureClosed' });
    simulator.nowMs += 60 * MINUTE_MS;
    simulator.dispatch({ type: 'captureOpened' });
    expect(simulator.nowPlaying).toMatchObject({ status: 'idle', nextSide: { label: 'B' } });
  });

  it.each([
    ['identifies again after 30 s in the background', 30 * SECOND_MS, 2],
    ['does not identify again after a 1 s interruption', SECOND_MS, 1],
  ])('%s', (_, closedMs, expectedQueryCount) => {
    const simulator = startPlaying(album, 'A1');
    simulator.dispatch({ type: 'captureClosed' });
    simulator.advance(closedMs);
    simulator.dispatch({ type: 'captureOpened' });
    simulator.advance(15 * SECOND_MS);
    expect(simulator.queryCount).toBe(expectedQueryCount);
  });
});
