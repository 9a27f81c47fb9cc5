import { startPlaying } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

const album = buildEvenAlbum();

describe('plays', () => {
  it('failure case 3: writes one play when a track matches twice', () => {
    const simulator = startPlaying(album, 'A2');
    simulator.advance(143 * SECOND_MS);
    simulator.dispatch({ type: 'retryRequested' });
    simulator.advance(10 * SECOND_MS);
    expect(simulator.queryCount).toBe(2);
    expect(simulator.playTitles).toEqual(['A2']);
  });

  it.each([15, 150])('failure case 3: writes a second play after a restart at %i s', (seconds) => {
    const simulator = startPlaying(album, 'A2');
    simulator.advance((seconds - 10) * SECOND_MS);
    simulator.liftNeedle();
    simulator.advance(5 * SECOND_MS);
    simulator.dropNeedle(album, 'A2');
    simulator.advance(15 * SECOND_MS);
    expect(simulator.playTitles).toEqual(['A2', 'A2']);
  });

  it.each([1, 10])('writes one play when a track resumes after a %i min pause', (minutes) => {
    const simulator = startPlaying(album, 'A2', 'cd');
    simulator.advance(50 * SECOND_MS);
    simulator.liftNeedle();
    simulator.advance(minutes * MINUTE_MS);
    simulator.dropNeedle(album, 'A2', { offsetMs: MINUTE_MS });
    simulator.advance(15 * SECOND_MS);
    expect(simulator.playTitles).toEqual(['A2']);
  });

  it('writes a second play when a track repeats without a gap', () => {
    const simulator = startPlaying(album, 'A2', 'playlist');
    simulator.advance(230 * SECOND_MS);
    simulator.dropNeedle(album, 'A2');
    simulator.advance(15 * SECOND_MS);
    expect(simulator.playTitles).toEqual(['A2', 'A2']);
  });

  it('writes no play for a track that only the clock highlighted', () => {
    const simulator = startPlaying(album, 'A1');
    simulator.answer = () => 'noMatch';
    simulator.advance(5 * MINUTE_MS);
    expect(simulator.playTitles).toEqual(['A1']);
  });
});
