import type { AnalysisFrame } from '../analysis/frame-analyzer.ts';
import { computeLogOdds } from '../network.ts';
import { createFeatureExtractor, listModelInputs } from './music-features.ts';
import { MUSIC_MODEL, SPEECH_MODEL } from './trained-models.ts';

export interface Classification {
  /** The log-odds that music is the loudest sound. It remembers music for up to 8 s. */
  musicScore: number;
  /** The log-odds that speech is the loudest sound, also straight after music. */
  speechScore: number;
  /** 0 to 1: how exactly the onsets of the last few seconds repeat. */
  beat: number;
}

export interface Classifier {
  /** Takes every frame, in order. */
  push(frame: AnalysisFrame): Classification;
}

export function createClassifier(): Classifier {
  const featureExtractor = createFeatureExtractor();
  let classification: Classification = { musicScore: 0, speechScore: 0, beat: 0 };

  return {
    push(frame: AnalysisFrame): Classification {
      const features = featureExtractor.push(frame);
      if (features === null) return classification;

      const inputs = listModelInputs(features);
      classification = {
        musicScore: computeLogOdds(MUSIC_MODEL, inputs),
        speechScore: computeLogOdds(SPEECH_MODEL, inputs),
        beat: features.beat.overall,
      };
      return classification;
    },
  };
}
