import {
  encodeBase64,
  findFinishedTracks,
  sliceReference,
  splitSide,
  type TrackSpan,
} from '@gatefold/fingerprint';
import type { StoreApi } from 'zustand';

import { getPressingId } from '@/features/albums/album-reference';

import { assessSide } from './assess-side';
import type { Draft, DraftStorage } from './draft-storage';
import type { LearningState, LengthAnswer } from './learning-state';
import type { UploadQueue } from './upload-queue';

export interface SideSaver {
  /** Queues the tracks of a side that has ended, or asks first when its length is unexpected. */
  submit(draft: Draft): void;
  answer(answer: LengthAnswer): void;
}

interface SideSaverDependencies {
  store: StoreApi<LearningState>;
  drafts: DraftStorage;
  uploads: UploadQueue;
  createId(): string;
}

export function createSideSaver({
  store,
  drafts,
  uploads,
  createId,
}: SideSaverDependencies): SideSaver {
  let questionedDraft: Draft | null = null;

  function enqueueTracks({ choice: { album, side }, captured }: Draft, spans: TrackSpan[]): string {
    const id = createId();
    const tracks = spans.map(({ startFrame, endFrame }, index) => ({
      position: side.tracks[index].position,
      reference: encodeBase64(sliceReference(captured.reference, startFrame, endFrame)),
    }));
    const pressingId = getPressingId({ albumId: album.id, sourceId: album.sourceId });
    const { title: albumTitle, thumbnailUrl } = album;
    uploads.enqueue({ id, pressingId, albumTitle, thumbnailUrl, sideLabel: side.label }, tracks);
    return id;
  }

  function saveTracks(draft: Draft, spans: TrackSpan[]): void {
    const uploadId = spans.length > 0 ? enqueueTracks(draft, spans) : null;
    drafts.remove();
    store.setState({
      learning: { phase: 'finished', ...draft.choice, learnedTrackCount: spans.length, uploadId },
      openSheet: null,
    });
  }

  return {
    submit(draft) {
      const assessment = assessSide(draft.choice, draft.captured);
      if (assessment.action === 'save') return saveTracks(draft, assessment.spans);
      questionedDraft = draft;
      drafts.write(draft);
      store.setState({
        learning: { phase: 'asking', ...draft.choice, ...assessment.question },
        openSheet: 'lengthQuestion',
      });
    },
    answer(answer) {
      const { learning } = store.getState();
      if (learning.phase !== 'asking' || questionedDraft === null) return;
      const { captured } = questionedDraft;
      questionedDraft = null;
      if (answer === 'discard') {
        drafts.remove();
        return store.setState({ learning: { phase: 'inactive' }, openSheet: null });
      }
      const side = (answer === 'matchingSide' && learning.matchingSide) || learning.side;
      const spans =
        answer === 'finishedTracks'
          ? findFinishedTracks(captured.levelsDb, side.tracks, captured)
          : splitSide(captured.levelsDb, side.tracks);
      saveTracks({ choice: { album: learning.album, side }, captured }, spans);
    },
  };
}
