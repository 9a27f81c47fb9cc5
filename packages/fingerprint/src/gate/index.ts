export {
  createFeatureExtractor,
  FEATURE_DELAY_MS,
  type FeatureExtractor,
  listModelInputs,
} from './music-features.ts';
export { createMusicGate, GATE_LEVEL_DB, type GateReading, type MusicGate } from './music-gate.ts';
