export { compactIndex } from './storage/compaction.ts';
export { addRecording, removeRecordings, transferRecordings } from './storage/recordings.ts';
