import { useStore } from 'zustand';

import type { StatusText } from '@/features/now-playing/status-text';
import { useRuntime } from '@/runtime/runtime-context';

import type { Learning } from './learning-state';
import { getLearningText } from './learning-text';
import type { PendingUpload } from './upload-queue';

export function useLearning(): Learning {
  return useStore(useRuntime().enrollment.store, ({ learning }) => learning);
}

export function usePendingUploads(): PendingUpload[] {
  return useStore(useRuntime().enrollment.uploads.store, ({ uploads }) => uploads);
}

/** The upload of the side that just ended, until the server has it. */
export function useResultUpload(): PendingUpload | undefined {
  const learning = useLearning();
  const uploadId = learning.phase === 'finished' ? learning.uploadId : null;
  return usePendingUploads().find(({ id }) => id === uploadId);
}

/** Null while nothing is being learned. It uses no router, so it works in the TV's root. */
export function useLearningStatus(): StatusText | null {
  return getLearningText(useLearning(), useResultUpload());
}
