import {
  concatenateSounds,
  createDrums,
  createHum,
  createMelody,
  createNoise,
  createSpeech,
  SOUND_SAMPLE_RATE,
} from '../../test/room-sounds.ts';
import { createFrameAnalyzer, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { createMusicGate, type GateReading } from './music-gate.ts';

type Flag = 'isAudible' | 'isOpen' | 'isMusicSustained';

function readGate(...sounds: Float32Array[]): GateReading[] {
  const gate = createMusicGate();
  const frames = createFrameAnalyzer(SOUND_SAMPLE_RATE).push(concatenateSounds(sounds));
  return frames.map((frame) => gate.push(frame));
}

/** Returns the distinct values of `flag` from `startSeconds` on. */
function getValues(readings: GateReading[], flag: Flag, startSeconds = 0): boolean[] {
  const startIndex = Math.ceil((1000 * startSeconds) / FRAME_DURATION_MS);
  return [...new Set(readings.slice(startIndex).map((reading) => reading[flag]))];
}

const createSilence = (seconds: number) => createNoise(seconds, -70);

function mixSounds(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, index) => sample + second[index]);
}

describe('isOpen', () => {
  it('turns true after 3 s of music', () => {
    expect(getValues(readGate(createMelody(6, -25)), 'isOpen', 3.2)).toEqual([true]);
  });

  it('is false before 3 s of music', () => {
    const readings = readGate(createSilence(4), createMelody(2.9, -25));
    expect(getValues(readings, 'isOpen')).toEqual([false]);
  });

  it('turns true for music that a fast turntable puts between two semitones', () => {
    expect(getValues(readGate(createMelody(6, -25, 220 * 1.03)), 'isOpen', 3.2)).toEqual([true]);
  });

  it('turns true within 4 s of music that follows speech', () => {
    const readings = readGate(createSpeech(6, -25), createMelody(6, -25));
    expect(getValues(readings, 'isOpen', 10)).toEqual([true]);
  });

  it('turns true after 3 s of music that someone talks over', () => {
    const readings = readGate(mixSounds(createMelody(6, -25), createSpeech(6, -28)));
    expect(getValues(readings, 'isOpen', 3.2)).toEqual([true]);
  });

  it('turns false within 4 s of speech that follows music', () => {
    const readings = readGate(createMelody(6, -25), createSpeech(12, -25));
    expect(getValues(readings, 'isOpen', 10)).toEqual([false]);
  });

  it.each([
    ['music below the gate level', () => createMelody(10, -50)],
    ['speech', () => createSpeech(30, -25)],
    ['a hum', () => createHum(15, -25)],
    ['speech over a hum', () => mixSounds(createSpeech(30, -25), createHum(30, -30))],
    ['broadband noise', () => createNoise(15, -25)],
  ])('stays false for %s', (_name, createSound) => {
    expect(getValues(readGate(createSound()), 'isOpen')).toEqual([false]);
  });
});

describe('isAudible', () => {
  it('turns false within 0.6 s of silence', () => {
    const readings = readGate(createMelody(4, -15), createSilence(2));
    expect(getValues(readings, 'isAudible', 4.6)).toEqual([false]);
  });

  it('stays false for a level that never reaches the gate', () => {
    expect(getValues(readGate(createNoise(3, -47)), 'isAudible')).toEqual([false]);
  });
});

describe('isMusicSustained', () => {
  it('failure case 7: stays true while the level alternates between -44 and -46 dBFS', () => {
    const passages = [-44, -46, -44, -46, -44, -46].map((levelDb) => createMelody(2.4, levelDb));
    expect(getValues(readGate(...passages), 'isMusicSustained', 3.2)).toEqual([true]);
  });

  it('stays true in a passage below the gate level', () => {
    const readings = readGate(createMelody(6, -30), createMelody(12, -55));
    expect(getValues(readings, 'isMusicSustained', 10)).toEqual([true]);
  });

  it('stays true through a drum solo of over a minute', () => {
    const readings = readGate(createMelody(6, -25), createDrums(70, -25));
    expect(getValues(readings, 'isMusicSustained', 3.2)).toEqual([true]);
  });

  it('stays true while someone talks as loudly as the music', () => {
    const talking = mixSounds(createMelody(30, -25), createSpeech(30, -25));
    expect(getValues(readGate(createMelody(6, -25), talking), 'isMusicSustained', 3.2)).toEqual([
      true,
    ]);
  });

  it('turns true as soon as music resumes after a short rest', () => {
    const readings = readGate(createMelody(6, -25), createSilence(2), createMelody(6, -25));
    expect(getValues(readings, 'isMusicSustained', 8.1)).toEqual([true]);
  });

  it('failure case 9: turns false in the silence after the needle lifts', () => {
    const readings = readGate(createMelody(6, -25), createSilence(10));
    expect(getValues(readings, 'isMusicSustained', 6.6)).toEqual([false]);
  });

  it('failure case 9: turns false after the needle lifts in a room that is above the gate level', () => {
    const readings = readGate(createMelody(6, -20), createHum(20, -42));
    expect(getValues(readings, 'isMusicSustained', 18)).toEqual([false]);
  });

  it('failure case 9: turns false when people talk after the needle lifts', () => {
    const readings = readGate(createMelody(6, -25), createSilence(1), createSpeech(30, -25));
    expect(getValues(readings, 'isMusicSustained', 11)).toEqual([false]);
  });

  it('turns true again for music after digital silence', () => {
    const silence = new Float32Array(10 * SOUND_SAMPLE_RATE);
    const readings = readGate(createMelody(6, -25), silence, createMelody(6, -25));
    expect(getValues(readings, 'isMusicSustained', 19.2)).toEqual([true]);
  });

  it('turns false when only a hum has followed the music for over a minute', () => {
    const readings = readGate(createMelody(6, -25), createHum(75, -30));
    expect(getValues(readings, 'isMusicSustained', 76)).toEqual([false]);
  });
});

describe('levelDb', () => {
  it('is the RMS level of a steady sound', () => {
    expect(readGate(createHum(2, -30)).at(-1)?.levelDb).toBeCloseTo(-30, 0);
  });

  it('is finite for digital silence after music', () => {
    const readings = readGate(createMelody(1, -10), new Float32Array(SOUND_SAMPLE_RATE));
    expect(readings.every(({ levelDb }) => Number.isFinite(levelDb))).toBe(true);
  });
});
