import { createCandidateDetector } from './candidate-detector.ts';
import { type Network, computeLogOdds } from '../network.ts';
import { type Peak, convertLogOddsToStrength } from './peak.ts';

export interface PeakDetector {
  /** Takes the next frame's magnitudes and returns the peaks of an earlier frame. */
  push(magnitudes: Float32Array): Peak[];
}

export function createPeakDetector(model: Network): PeakDetector {
  const detector = createCandidateDetector();
  return {
    push: (magnitudes) =>
      detector.push(magnitudes).map(({ time, pitch, features }) => ({
        time,
        pitch,
        strength: convertLogOddsToStrength(computeLogOdds(model, features)),
      })),
  };
}
