import { ANALYSIS_SAMPLE_RATE } from '@gatefold/fingerprint';

import {
  collectSnapshots,
  createAnalysisHarness,
  getBeatErrorMs,
  measurePredictionErrorsMs,
} from '@test/visualizer/analysis-harness';
import { generateDrumTrack, generateRoomNoise } from '@test/visualizer/drum-track';

import { BANDS, type AudioSnapshot } from './analysis/audio-snapshot';

function generateTone(frequencyHz: number, amplitude = 0.2, seconds = 1): Float32Array {
  return Float32Array.from(
    { length: seconds * ANALYSIS_SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / ANALYSIS_SAMPLE_RATE),
  );
}

function getLastSnapshot(...parameters: Parameters<typeof collectSnapshots>): AudioSnapshot {
  return collectSnapshots(...parameters).at(-1)!;
}

describe('band levels', () => {
  it.each([
    ['bass', 80],
    ['mid', 600],
    ['treble', 2500],
  ] as const)('raises only %s for a tone of %d Hz', (band, frequencyHz) => {
    const { levels } = getLastSnapshot(generateTone(frequencyHz));

    expect(BANDS.filter((name) => levels[name] > 0.2)).toEqual([band]);
  });

  it('reads the same for a tone that is 24 dB quieter', () => {
    const loud = getLastSnapshot(generateTone(80, 0.5));
    const quiet = getLastSnapshot(generateTone(80, 0.03));

    expect(quiet.levels.bass).toBeCloseTo(loud.levels.bass, 1);
  });

  it('regains its range after the volume is turned down', () => {
    const samples = Float32Array.from([...generateTone(80, 0.4), ...generateTone(80, 0.1, 10)]);
    const snapshots = collectSnapshots(samples);

    expect(snapshots[15].levels.bass).toBeLessThan(0.3);
    expect(snapshots.at(-1)!.levels.bass).toBeGreaterThan(0.9);
  });

  it.each([0, 2])('scales with a sensitivity of %d', (bass) => {
    const { levels, spectrum } = getLastSnapshot(generateTone(80), { bass, mid: 1, treble: 1 });

    expect(levels.bass).toBeCloseTo(bass, 1);
    expect(Math.max(...spectrum)).toBeCloseTo(bass, 1);
  });

  it('does not amplify room noise below the gate level', () => {
    const snapshot = getLastSnapshot(generateRoomNoise(2 * ANALYSIS_SAMPLE_RATE, 0.001, 1));

    expect(snapshot).toMatchObject({ isAudible: false, levels: { bass: 0, mid: 0, treble: 0 } });
  });
});

describe('onsets and beats', () => {
  it('reports one onset within 50 ms of each drum hit', () => {
    const track = generateDrumTrack({ bpm: 100, durationMs: 12_000, pattern: 'sparse' });
    const onsetTimesMs = collectSnapshots(track.samples).flatMap(
      ({ onsetAtMs }) => onsetAtMs ?? [],
    );
    const isSettled = (timeMs: number) => timeMs > 3000 && timeMs < 11_500;
    const errorsMs = onsetTimesMs
      .filter(isSettled)
      .map((timeMs) => Math.abs(getBeatErrorMs(timeMs, track.beatTimesMs)));

    expect(errorsMs).toHaveLength(track.beatTimesMs.filter(isSettled).length);
    expect(Math.max(...errorsMs)).toBeLessThan(50);
  });

  it('reports no onset during a steady tone', () => {
    const snapshots = collectSnapshots(generateTone(440, 0.2, 4)).slice(5);

    expect(snapshots.filter(({ onsetAtMs }) => onsetAtMs !== null)).toEqual([]);
  });

  it.each([70, 83, 96, 109, 122, 135, 148, 161, 170])(
    'predicts 90%% of beats within 50 ms at %d BPM with room noise',
    (bpm) => {
      const track = generateDrumTrack({ bpm, durationMs: 15_000, seed: bpm + 1 });
      const errorsMs = measurePredictionErrorsMs(track);
      const hitCount = errorsMs.filter((errorMs) => Math.abs(errorMs) <= 50).length;

      expect(hitCount / errorsMs.length).toBeGreaterThanOrEqual(0.9);
    },
  );

  it('follows a change of tempo', () => {
    const tracks = [120, 95].map((bpm) => generateDrumTrack({ bpm, durationMs: 9000 }));
    const { beatGrid } = getLastSnapshot(
      Float32Array.from(tracks.flatMap(({ samples }) => [...samples])),
    );

    expect(60_000 / beatGrid!.periodMs).toBeCloseTo(95, 0);
  });

  it('finds no beat in loud noise', () => {
    const snapshots = collectSnapshots(generateRoomNoise(15 * ANALYSIS_SAMPLE_RATE, 0.1, 3));

    expect(snapshots.filter(({ beatGrid }) => beatGrid !== null)).toEqual([]);
  });
});

describe('subscriptions', () => {
  it('receives audio only while it has a subscriber', () => {
    const { analysis, audioListeners } = createAnalysisHarness();
    const listenerCounts = [audioListeners.size];
    const unsubscribers = [analysis.subscribe(() => {}), analysis.subscribe(() => {})];
    for (const unsubscribe of unsubscribers) {
      listenerCounts.push(audioListeners.size);
      unsubscribe();
    }

    expect([...listenerCounts, audioListeners.size]).toEqual([0, 1, 1, 0]);
  });

  it('drops the levels and the beat when the microphone turns off', () => {
    const { analysis, microphoneStore, playSamples } = createAnalysisHarness();
    analysis.subscribe(() => {});
    playSamples(generateDrumTrack({ bpm: 120, durationMs: 6000 }).samples);

    microphoneStore.setState({ isCapturing: false });

    expect(analysis.getSnapshot()).toMatchObject({ isAudible: false, beatGrid: null });
  });
});
