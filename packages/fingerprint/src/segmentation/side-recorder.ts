import type { AnalysisFrame } from '../analysis/frame-analyzer.ts';
import { createReferenceBuilder, sliceReference } from '../reference.ts';
import { createLevelRecorder, FRAMES_PER_LEVEL } from './levels.ts';

/** What remains of a side after it was heard. It holds no audio. */
export interface SideRecording {
  reference: Uint8Array;
  levelsDb: number[];
}

export interface SideRecorder {
  push(frame: AnalysisFrame): void;
  /** Returns the recording of the first `frameCount` frames. More may be pushed afterwards. */
  getRecording(frameCount: number): SideRecording;
}

export function createSideRecorder(): SideRecorder {
  const referenceBuilder = createReferenceBuilder();
  const levelRecorder = createLevelRecorder();
  return {
    push(frame: AnalysisFrame): void {
      referenceBuilder.push(frame);
      levelRecorder.push(frame);
    },
    getRecording(frameCount: number): SideRecording {
      const levelsDb = levelRecorder.getLevels(frameCount);
      const endFrame = levelsDb.length * FRAMES_PER_LEVEL;
      return { reference: sliceReference(referenceBuilder.finish(), 0, endFrame), levelsDb };
    },
  };
}
