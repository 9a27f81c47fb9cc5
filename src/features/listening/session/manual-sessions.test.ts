import { SessionSimulator } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

const album = buildEvenAlbum();
const choice = { album, isOverLimit: false };

/** Chooses side A of `layout`, and drops the needle on the unindexed `album` 5 s later. */
function startSideA({ isEnrolling = false, layout = album } = {}): SessionSimulator {
  const simulator = new SessionSimulator();
  simulator.answer = () => 'noMatch';
  simulator.dispatch({
    type: 'sideChosen',
    album: layout,
    isOverLimit: false,
    sideLabel: 'A',
    isEnrolling,
  });
  simulator.advance(5 * SECOND_MS);
  simulator.dropNeedle(album, 'A1');
  return simulator;
}

describe('manual session', () => {
  it('starts the bar at the track that the user tapped', () => {
    const simulator = new SessionSimulator();
    simulator.dispatch({ type: 'trackChosen', trackPosition: 2, ...choice });
    expect(simulator.nowPlaying.status).toBe('playing');
    expect(simulator.elapsedMs).toBe(4 * MINUTE_MS);
  });

  it('waits for music before it starts a chosen side, also past the idle timeout', () => {
    const simulator = new SessionSimulator();
    simulator.dispatch({ type: 'sideChosen', sideLabel: 'B', isEnrolling: false, ...choice });
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({
      status: 'listening',
      progress: null,
      nextSide: { label: 'B' },
    });
  });

  it('does not start a chosen side on music that was already playing', () => {
    const simulator = new SessionSimulator();
    simulator.answer = () => 'noMatch';
    simulator.dropNeedle(album, 'A2');
    simulator.advance(30 * SECOND_MS);
    simulator.dispatch({ type: 'sideChosen', sideLabel: 'A', isEnrolling: true, ...choice });
    simulator.advance(30 * SECOND_MS);
    expect(simulator.nowPlaying.progress).toBeNull();
  });

  it('dates the side from the start of the music, not from the opening of the gate', () => {
    const simulator = startSideA();
    simulator.advance(30 * SECOND_MS);
    expect(simulator.elapsedMs).toBeGreaterThan(29.5 * SECOND_MS);
  });

  it('writes a play for each track', () => {
    const simulator = startSideA();
    simulator.advance(20 * MINUTE_MS);
    expect(simulator.playTitles).toEqual(['A1', 'A2', 'A3', 'A4']);
  });

  it('hides Not found and makes one attempt a track', () => {
    const simulator = startSideA();
    simulator.advance(20 * MINUTE_MS);
    expect(simulator.seenStatuses).not.toContain('notFound');
    expect(simulator.queryCount).toBe(4);
  });

  it('stops following the clock when the needle lifts', () => {
    const simulator = startSideA();
    simulator.advance(230 * SECOND_MS);
    simulator.liftNeedle();
    simulator.advance(10 * MINUTE_MS);
    expect(simulator.playTitles).toEqual(['A1']);
  });

  it('takes the position from a match, without a second play', () => {
    const simulator = new SessionSimulator();
    simulator.dropNeedle(album, 'A2', { offsetMs: MINUTE_MS });
    simulator.dispatch({ type: 'trackChosen', trackPosition: 2, ...choice });
    simulator.advance(20 * SECOND_MS);
    expect(simulator.elapsedMs).toBe(5 * MINUTE_MS + 20 * SECOND_MS);
    expect(simulator.playTitles).toEqual(['A2']);
  });

  it('ends a side of estimated length only after the music has stopped', () => {
    const layout = buildEvenAlbum({ trackDurationMs: 3 * MINUTE_MS, isDurationEstimated: true });
    const simulator = startSideA({ layout });
    simulator.advance(16 * MINUTE_MS);
    expect(simulator.seenStatuses).not.toContain('sideEnded');
    simulator.advance(10 * SECOND_MS);
    expect(simulator.nowPlaying.status).toBe('sideEnded');
  });

  it('starts the next side when music resumes after Flipped', () => {
    const simulator = startSideA();
    simulator.advance(17 * MINUTE_MS);
    simulator.dispatch({ type: 'flipRequested' });
    simulator.advance(30 * SECOND_MS);
    simulator.dropNeedle(album, 'B1');
    simulator.advance(5 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', track: { title: 'B1' } });
  });

  it('dates the next side from its music when Flipped is pressed late', () => {
    const simulator = startSideA();
    simulator.advance(17 * MINUTE_MS);
    simulator.dropNeedle(album, 'B1');
    simulator.advance(20 * SECOND_MS);
    simulator.dispatch({ type: 'flipRequested' });
    expect(simulator.nowPlaying.side?.label).toBe('B');
    expect(simulator.elapsedMs).toBeGreaterThan(17 * SECOND_MS);
  });

  it('starts the next side at once on Flipped when the microphone is closed', () => {
    const simulator = startSideA();
    simulator.advance(MINUTE_MS);
    simulator.dispatch({ type: 'settingsChanged', mode: 'vinyl', isMicOn: false });
    simulator.dispatch({ type: 'flipRequested' });
    expect(simulator.nowPlaying.track?.title).toBe('B1');
  });

  it('gives Limit reached when the quota refuses the album', () => {
    const simulator = new SessionSimulator();
    simulator.dispatch({ type: 'trackChosen', trackPosition: 1, album, isOverLimit: true });
    expect(simulator.nowPlaying).toMatchObject({ status: 'limitReached', album: null });
  });

  it('identifies the next music after a side that the quota refused', () => {
    const simulator = new SessionSimulator();
    simulator.dropNeedle(album, 'A1');
    simulator.advance(5 * SECOND_MS);
    simulator.dispatch({
      type: 'sideChosen',
      sideLabel: 'A',
      isEnrolling: true,
      album: buildEvenAlbum({ id: 'master-9' }),
      isOverLimit: true,
    });
    simulator.liftNeedle();
    simulator.advance(MINUTE_MS);
    simulator.dropNeedle(album, 'A1');
    simulator.advance(15 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', album: { id: album.id } });
  });
});

describe('enrolling session', () => {
  it('writes plays but sends no query', () => {
    const simulator = startSideA({ isEnrolling: true });
    simulator.advance(20 * MINUTE_MS);
    expect(simulator.playTitles).toEqual(['A1', 'A2', 'A3', 'A4']);
    expect(simulator.queryCount).toBe(0);
  });

  it('outlasts printed durations that are too short', () => {
    const layout = buildEvenAlbum({ trackDurationMs: 3 * MINUTE_MS });
    const simulator = startSideA({ isEnrolling: true, layout });
    simulator.advance(15 * MINUTE_MS);
    expect(simulator.nowPlaying.status).toBe('playing');
  });

  it('goes on as a manual session when enrollment stops', () => {
    const simulator = startSideA({ isEnrolling: true });
    simulator.advance(MINUTE_MS);
    simulator.dispatch({ type: 'enrollmentStopped' });
    simulator.advance(MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', track: { title: 'A1' } });
    expect(simulator.queryCount).toBe(1);
  });

  it('identifies again after Idle', () => {
    const simulator = startSideA({ isEnrolling: true });
    simulator.advance(20 * MINUTE_MS);
    simulator.answer = (match) => match;
    simulator.dropNeedle(album, 'A3');
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.queryCount).toBe(2);
  });

  it('forgets the album when the session is ended', () => {
    const simulator = startSideA({ isEnrolling: true });
    simulator.advance(MINUTE_MS);
    simulator.dispatch({ type: 'sessionEnded' });
    expect(simulator.nowPlaying).toMatchObject({ album: null, progress: null });
  });
});
