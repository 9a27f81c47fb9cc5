export { createMusicGate, GATE_LEVEL_DB, type GateReading, type MusicGate } from './music-gate.ts';
