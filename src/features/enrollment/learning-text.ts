import type { StatusText } from '@/features/now-playing/status-text';
import { formatCount } from '@/lib/format';

import { getNextSide, type Learning } from './learning-state';
import type { PendingUpload } from './upload-queue';

export const UPLOAD_STATUS_TEXTS: Record<PendingUpload['status'], string> = {
  sending: 'Saving…',
  retrying: 'It’s on this device, and is saved once you’re back online.',
  storageFull: 'Your storage is full. Delete a learned record to make room.',
  serverFull: 'Gatefold’s storage is full for now. Try again later.',
  rejected: 'It couldn’t be saved. Try again, or learn the side once more.',
};

function getResultText(
  learning: Extract<Learning, { phase: 'finished' }>,
  upload: PendingUpload | undefined,
): StatusText {
  const { side, learnedTrackCount } = learning;
  if (learnedTrackCount === 0) {
    return {
      title: 'Learning stopped',
      message: 'No track was heard to its end, so nothing was saved.',
    };
  }
  const uploadMessage = upload && UPLOAD_STATUS_TEXTS[upload.status];
  if (learnedTrackCount < side.tracks.length) {
    return {
      title: `Kept ${learnedTrackCount} of ${formatCount(side.tracks.length, 'track')}`,
      message:
        uploadMessage ?? `Side ${side.label} was interrupted. Play it again to learn the rest.`,
    };
  }
  const nextSide = getNextSide(learning);
  const savedMessage = nextSide
    ? `Gatefold will know it from now on. Side ${nextSide.label} is next.`
    : 'Gatefold will know it from now on.';
  return {
    title: upload ? `Heard all of side ${side.label}` : `Side ${side.label} is learned`,
    message: uploadMessage ?? savedMessage,
  };
}

/** The headline and hint for the state of learning, on the device and on the TV. */
export function getLearningText(
  learning: Learning,
  upload: PendingUpload | undefined,
): StatusText | null {
  switch (learning.phase) {
    case 'inactive':
      return null;
    case 'waiting':
      return {
        title: `Ready to learn side ${learning.side.label}`,
        message: `Drop the needle at the start of “${learning.side.tracks[0].title}”.`,
      };
    case 'recording':
      return {
        title: `Learning side ${learning.side.label}`,
        message: 'Keep Gatefold open to the end.',
      };
    case 'asking':
      return {
        title: `Was that all of side ${learning.side.label}?`,
        message: 'It wasn’t the expected length.',
      };
    case 'finished':
      return getResultText(learning, upload);
  }
}
