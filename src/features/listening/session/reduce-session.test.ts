import * as fc from 'fast-check';

import { listTracks } from '@/features/albums/list-tracks';
import { LISTENING_MODES, type ListeningMode } from '@/features/settings/settings-schema';
import { SessionSimulator, startPlaying } from '@test/listening/session-simulator';
import { buildEvenAlbum, MINUTE_MS, SECOND_MS } from '@test/listening/test-albums';

import { reduceSession } from './reduce-session';

const PROPERTY_OPTIONS = { seed: 20_260_301, numRuns: 60 };
const album = buildEvenAlbum({ trackDurationMs: 90 * SECOND_MS });
const titles = listTracks(album).map((track) => track.title);

type Action = (simulator: SessionSimulator) => void;

interface Scenario {
  mode: ListeningMode;
  /** Each action is followed by a wait in seconds. */
  steps: [Action, number][];
}

function setMicOn(simulator: SessionSimulator, isMicOn: boolean): void {
  simulator.dispatch({ type: 'settingsChanged', mode: simulator.session.mode, isMicOn });
  simulator.dispatch({ type: 'captureOpened' });
}

const modeArbitrary = fc.constantFrom(...LISTENING_MODES);
const actionArbitrary = fc.oneof(
  fc.constantFrom(...titles).map(
    (title): Action =>
      (simulator) =>
        simulator.dropNeedle(album, title),
  ),
  fc
    .constantFrom('noMatch', 'serverError', 'rateLimited', 'stalled', null)
    .map((answer): Action => (simulator) => {
      simulator.answer = (match) => answer ?? match;
    }),
  fc.constantFrom<Action>(
    (simulator) => simulator.liftNeedle(),
    (simulator) => simulator.dispatch({ type: 'flipRequested' }),
    (simulator) =>
      simulator.dispatch({ type: 'trackChosen', album, trackPosition: 2, isOverLimit: false }),
    (simulator) => setMicOn(simulator, false),
    (simulator) => setMicOn(simulator, true),
  ),
);
const scenarioArbitrary = fc.record({
  mode: modeArbitrary,
  steps: fc.array(fc.tuple(actionArbitrary, fc.integer({ min: 0, max: 100 })), {
    maxLength: 20,
    size: 'max',
  }),
});

function runScenario({ mode, steps }: Scenario): SessionSimulator {
  const simulator = new SessionSimulator(mode);
  for (const [action, seconds] of steps) {
    action(simulator);
    simulator.advance(seconds * SECOND_MS);
  }
  return simulator;
}

describe('reduceSession', () => {
  it('returns the same object while a track plays on', () => {
    const { session, nowMs } = startPlaying(album, 'A1');
    const gate = { isAudible: true, isOpen: true, isMusicSustained: true };
    expect(reduceSession(session, { type: 'gateRead', gate, atMs: nowMs + 100 })).toBe(session);
  });

  it('sends one query and writes one play a track, at any length, gap and speed', () => {
    const sideArbitrary = fc.record({
      mode: modeArbitrary,
      trackDurationMs: fc.integer({ min: 20 * SECOND_MS, max: 5 * MINUTE_MS }),
      gapMs: fc.integer({ min: 0, max: 12 * SECOND_MS }),
      speedRatio: fc.integer({ min: 960, max: 1040 }).map((permille) => permille / 1000),
    });
    fc.assert(
      fc.property(sideArbitrary, ({ mode, trackDurationMs, gapMs, speedRatio }) => {
        const simulator = new SessionSimulator(mode);
        simulator.dropNeedle(buildEvenAlbum({ trackDurationMs }), 'A1', { gapMs, speedRatio });
        simulator.advance(4.5 * (trackDurationMs + gapMs));
        expect(simulator.playTitles).toEqual(['A1', 'A2', 'A3', 'A4']);
        expect(simulator.queryCount).toBe(4);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sends no query in silence, whatever came before', () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const simulator = runScenario(scenario);
        simulator.liftNeedle();
        simulator.advance(4 * SECOND_MS);
        const { queryCount } = simulator;
        simulator.advance(3 * MINUTE_MS);
        expect(simulator.queryCount).toBe(queryCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('identifies the next record within 10 s of its start, whatever came before', () => {
    const nextAlbum = buildEvenAlbum({ id: 'master-2', titlesBySide: { A: ['Next'] } });
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const simulator = runScenario(scenario);
        simulator.answer = (match) => match;
        simulator.liftNeedle();
        setMicOn(simulator, true);
        simulator.advance(30 * SECOND_MS);
        simulator.dropNeedle(nextAlbum, 'Next');
        simulator.advance(10 * SECOND_MS);
        expect(simulator.nowPlaying).toMatchObject({ status: 'playing', album: nextAlbum });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('an eight-hour evening', () => {
  const simulator = new SessionSimulator();
  const stateSizes: number[] = [];
  let trackCount = 0;

  beforeAll(() => {
    const endMs = simulator.nowMs + 8 * 60 * MINUTE_MS;
    for (let index = 0; simulator.nowMs < endMs; index++) {
      const record = buildEvenAlbum({
        id: `master-${100 + index}`,
        trackDurationMs: (200 + 7 * index) * SECOND_MS,
      });
      for (const side of record.sides) {
        simulator.isTalking = false;
        simulator.dropNeedle(record, side.tracks[0].title, {
          gapMs: 3 * SECOND_MS,
          speedRatio: 1.01,
        });
        simulator.advance(side.durationMs + 15 * SECOND_MS);
        simulator.isTalking = true;
        simulator.advance((index % 4) * 30 * SECOND_MS);
        trackCount += side.tracks.length;
      }
      stateSizes.push(JSON.stringify(simulator.session).length);
    }
  });

  it('sends one query a track', () => {
    expect(trackCount).toBeGreaterThan(90);
    expect(simulator.queryCount).toBe(trackCount);
  });

  it('writes one play a track', () => {
    expect(simulator.playTitles).toHaveLength(trackCount);
  });

  it('keeps the size of the session flat', () => {
    expect(Math.max(...stateSizes)).toBeLessThan(1.1 * stateSizes[0]);
  });
});
