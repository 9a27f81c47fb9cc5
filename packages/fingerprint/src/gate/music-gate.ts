import { FRAME_DURATION_MS, type AnalysisFrame } from '../analysis/frame-analyzer.ts';

export const GATE_LEVEL_DB = -45;

export interface GateReading {
  /** Smoothed level in dBFS. */
  levelDb: number;
  /** The level is above `GATE_LEVEL_DB`, with hysteresis. */
  isAudible: boolean;
  /** Strict: the last 3 s were audible music. Starts a recognition. */
  isOpen: boolean;
  /** Lenient: the music that opened the gate still plays. Keeps a session alive. */
  isMusicSustained: boolean;
}

export interface MusicGate {
  push(frame: AnalysisFrame): GateReading;
}

const OPEN_FRAME_COUNT = Math.ceil(3000 / FRAME_DURATION_MS);

export function createMusicGate(): MusicGate {
  const spectra: Float32Array[] = [];
  let power = 0;
  let isAudible = false;
  let audibleFrameCount = 0;
  let persistence = 0;

  return {
    push(frame: AnalysisFrame): GateReading {
      power += 0.2 * (10 ** (frame.levelDb / 10) - power);
      const levelDb = 10 * Math.log10(power);
      isAudible = levelDb > GATE_LEVEL_DB - (isAudible ? 6 : 0);
      audibleFrameCount = isAudible ? audibleFrameCount + 1 : 0;

      const spectrum = new Float32Array(320);
      let norm = 1e-9;
      for (let index = 0; index < spectrum.length; index++) {
        let sum = 1e-9;
        for (let offset = 4; offset <= 20; offset++) sum += frame.magnitudes[index + offset];
        spectrum[index] = (17 * frame.magnitudes[index + 12]) / sum - 1;
        norm += spectrum[index] ** 2;
      }
      spectra.push(spectrum.map((value) => value / Math.sqrt(norm)));
      if (spectra.length > 10) {
        const correlation = spectra[0].reduce(
          (sum, value, bin) => sum + value * spectra[10][bin],
          0,
        );
        persistence += 0.025 * (correlation - persistence);
        spectra.shift();
      }
      return {
        levelDb,
        isAudible,
        isOpen: audibleFrameCount >= OPEN_FRAME_COUNT && persistence > 0.2,
        isMusicSustained: isAudible && persistence > 0.1,
      };
    },
  };
}
