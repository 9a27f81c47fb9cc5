import { buildMatch } from '@test/factories';
import { SessionSimulator, startPlaying } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

const album = buildEvenAlbum();

function startUnindexedRecord(answer: SessionSimulator['answer']): SessionSimulator {
  const simulator = new SessionSimulator();
  simulator.answer = answer;
  simulator.dropNeedle(album, 'A1');
  simulator.advance(10 * SECOND_MS);
  return simulator;
}

function moveNeedle(simulator: SessionSimulator, title: string): void {
  simulator.liftNeedle();
  simulator.advance(5 * SECOND_MS);
  simulator.dropNeedle(album, title);
  simulator.advance(11 * SECOND_MS);
}

describe('query schedule', () => {
  it('sends the first query 7 s after the gate opens', () => {
    const simulator = new SessionSimulator();
    const gateOpenMs = simulator.nowMs + 3 * SECOND_MS;
    simulator.dropNeedle(album, 'A1');
    simulator.advance(15 * SECOND_MS);
    expect(simulator.queryTimesMs).toEqual([gateOpenMs + 7 * SECOND_MS]);
  });

  it('reaches back to the start of the music when the gate opens late', () => {
    const simulator = new SessionSimulator();
    const gate = { isAudible: true, isOpen: false, isMusicSustained: false };
    simulator.dispatch({ type: 'gateRead', gate });
    simulator.nowMs += 5 * SECOND_MS;
    simulator.dispatch({ type: 'gateRead', gate: { ...gate, isOpen: true } });
    expect(simulator.session.schedule.query).toMatchObject({ leadInMs: 5 * SECOND_MS });
  });

  it('leaves the talk before the music out of the sample', () => {
    const simulator = new SessionSimulator();
    simulator.isTalking = true;
    simulator.advance(MINUTE_MS);
    simulator.dropNeedle(album, 'A1');
    simulator.advance(4 * SECOND_MS);
    expect(simulator.session.schedule.query).toMatchObject({ leadInMs: 3 * SECOND_MS });
  });

  it('sends no query until the matched track has ended', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.advance(4 * MINUTE_MS - 10 * SECOND_MS);
    expect(simulator.queryCount).toBe(1);
  });

  it.each([0, 2000, 4000, 7000])('sends one query a track with gaps of %i ms', (gapMs) => {
    const simulator = new SessionSimulator();
    simulator.dropNeedle(album, 'A1', { gapMs });
    simulator.advance(20 * MINUTE_MS);
    expect(simulator.playTitles).toEqual(['A1', 'A2', 'A3', 'A4']);
    expect(simulator.queryCount).toBe(4);
  });

  it('starts a sample again when the music stops during it', () => {
    const simulator = new SessionSimulator();
    simulator.dropNeedle(album, 'A1');
    simulator.advance(5 * SECOND_MS);
    moveNeedle(simulator, 'A3');
    expect(simulator.queryCount).toBe(1);
    expect(simulator.nowPlaying.track?.title).toBe('A3');
  });

  it('failure case 9: identifies the track that the needle moved to with one query', () => {
    const simulator = startPlaying(album, 'A2');
    simulator.advance(50 * SECOND_MS);
    moveNeedle(simulator, 'A4');
    expect(simulator.nowPlaying.track?.title).toBe('A4');
    expect(simulator.queryCount).toBe(2);
  });

  it('defers the query for a second needle move until a minute after the first', () => {
    const simulator = startPlaying(album, 'A1');
    moveNeedle(simulator, 'A2');
    moveNeedle(simulator, 'A4');
    simulator.advance(MINUTE_MS);
    const [, firstMoveQueryMs, secondMoveQueryMs] = simulator.queryTimesMs;
    expect(secondMoveQueryMs - firstMoveQueryMs).toBeGreaterThanOrEqual(MINUTE_MS);
    expect(simulator.nowPlaying.track?.title).toBe('A4');
  });

  it('does not take a 2 s rest in a song for a needle move', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.liftNeedle();
    simulator.advance(2 * SECOND_MS);
    simulator.dropNeedle(album, 'A1', { offsetMs: 12 * SECOND_MS });
    simulator.advance(MINUTE_MS);
    expect(simulator.queryCount).toBe(1);
  });

  it('clears the wait on Flipped', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.dropNeedle(album, 'B1');
    simulator.dispatch({ type: 'flipRequested' });
    simulator.advance(8 * SECOND_MS);
    expect(simulator.nowPlaying.side?.label).toBe('B');
  });
});

describe('failed attempts', () => {
  it('stays in Identifying for the retry after one failure', () => {
    expect(startUnindexedRecord(() => 'noMatch').nowPlaying.status).toBe('identifying');
  });

  it.each([
    ['noMatch', 'noMatch'],
    ['serverError', 'serverUnreachable'],
    ['stalled', 'serverUnreachable'],
  ] as const)('gives Not found after two attempts that end in %s', (answer, notFoundReason) => {
    const simulator = startUnindexedRecord(() => answer);
    simulator.advance(30 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'notFound', notFoundReason });
    expect(simulator.queryCount).toBe(2);
  });

  it('retries once every 60 s in Not found', () => {
    const simulator = startUnindexedRecord(() => 'noMatch');
    simulator.advance(3 * MINUTE_MS);
    const [, secondMs, thirdMs, fourthMs] = simulator.queryTimesMs;
    const retryAndSampleMs = MINUTE_MS + 7 * SECOND_MS;
    expect([thirdMs - secondMs, fourthMs - thirdMs]).toEqual([retryAndSampleMs, retryAndSampleMs]);
  });

  it('retries after a gap in Not found', () => {
    const simulator = startUnindexedRecord((match) =>
      match.trackTitle === 'A1' ? 'noMatch' : match,
    );
    simulator.advance(15 * SECOND_MS);
    simulator.liftNeedle();
    simulator.advance(2 * SECOND_MS);
    simulator.dropNeedle(album, 'A2');
    simulator.advance(11 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', track: { title: 'A2' } });
  });

  it('retries at once when the user asks', () => {
    const simulator = startUnindexedRecord(() => 'noMatch');
    simulator.advance(15 * SECOND_MS);
    simulator.answer = (match) => match;
    simulator.dispatch({ type: 'retryRequested' });
    simulator.advance(8 * SECOND_MS);
    expect(simulator.nowPlaying.status).toBe('playing');
  });

  it('failure case 4: identifies the track after an unrecognised opener on a gapless side', () => {
    const simulator = startUnindexedRecord((match) =>
      match.trackTitle === 'A1' ? 'noMatch' : match,
    );
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'playing', track: { title: 'A2' } });
  });

  it('keeps the layout and the bar under Not found in the middle of a side', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.answer = () => 'serverError';
    simulator.advance(5 * MINUTE_MS - 10 * SECOND_MS);
    expect(simulator.nowPlaying).toMatchObject({ status: 'notFound', track: { title: 'A2' } });
    expect(simulator.elapsedMs).toBe(5 * MINUTE_MS);
  });

  it('retries at the next track boundary when that comes before 60 s', () => {
    const shortAlbum = buildEvenAlbum({ trackDurationMs: 40 * SECOND_MS });
    const simulator = startPlaying(shortAlbum, 'A1');
    simulator.answer = (match) => (match.trackTitle === 'A2' ? 'noMatch' : match);
    simulator.advance(82 * SECOND_MS);
    expect(simulator.playTitles).toEqual(['A1', 'A3']);
  });

  it('waits out the track after a 429, without counting a failure', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.answer = () => 'rateLimited';
    simulator.advance(8 * MINUTE_MS - 10 * SECOND_MS);
    expect(simulator.queryCount).toBe(2);
    expect(simulator.seenStatuses).not.toContain('notFound');
  });

  it('waits 60 s after a 429 when no track is known', () => {
    const simulator = startUnindexedRecord(() => 'rateLimited');
    simulator.advance(MINUTE_MS);
    expect(simulator.queryCount).toBe(1);
    simulator.advance(7 * SECOND_MS);
    expect(simulator.queryCount).toBe(2);
  });
});

describe('late responses', () => {
  const lateMatch = buildMatch(album, 1, { matchOffsetMs: 10 * SECOND_MS });

  it('accepts a response just before the timeout, and places it by the end of the sample', () => {
    const simulator = startUnindexedRecord(() => 'stalled');
    simulator.advance(7.5 * SECOND_MS);
    simulator.respond(1, lateMatch);
    expect(simulator.elapsedMs).toBe(17.5 * SECOND_MS);
  });

  it('discards a response at 8 s even when no tick came first', () => {
    const simulator = startUnindexedRecord(() => 'stalled');
    simulator.nowMs += 8 * SECOND_MS;
    simulator.respond(1, lateMatch);
    expect(simulator.nowPlaying.song).toBeNull();
  });

  it('failure case 8: discards a response for A1 that arrives during A2', () => {
    const simulator = startUnindexedRecord(() => 'stalled');
    simulator.answer = (match) => match;
    simulator.dropNeedle(album, 'A2');
    simulator.advance(100 * SECOND_MS);
    simulator.respond(1, lateMatch);
    expect(simulator.nowPlaying.track?.title).toBe('A2');
    expect(simulator.playTitles).toEqual(['A2']);
  });

  it.each([
    ['the mic was turned off', { type: 'settingsChanged', mode: 'vinyl', isMicOn: false }],
    ['the app went to the background', { type: 'captureClosed' }],
    ['the user pressed Flipped', { type: 'flipRequested' }],
    [
      'the user chose a track',
      { type: 'trackChosen', album, trackPosition: 3, isOverLimit: false },
    ],
  ] as const)('discards a response after %s', (_, event) => {
    const simulator = startUnindexedRecord(() => 'stalled');
    simulator.dispatch(event);
    simulator.respond(1, lateMatch);
    expect(simulator.playTitles).not.toContain('A1');
  });
});
