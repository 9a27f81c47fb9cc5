import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Listening } from '@/features/listening/listening';
import type { Settings } from '@/features/settings/create-settings';
import type { ApiClient } from '@/lib/api/api-client';
import type { Network } from '@/lib/network';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import { createDraftStorage } from './draft-storage';
import type { EnrollmentSheet, LearningState, LengthAnswer, SideChoice } from './learning-state';
import { followSide, type SideFollower } from './side-follower';
import { createSideSaver } from './side-saver';
import { EMPTY_FIELDS, typedAlbumFieldsSchema } from './typed-album';
import { createUploadQueue, type UploadQueue } from './upload-queue';

const INACTIVE: LearningState = { learning: { phase: 'inactive' }, openSheet: null };

const preferencesSchema = z.object({
  hasOfferedRecoveryCode: z.boolean(),
  /** The form's text, which outlives its screen so that leaving it loses nothing. */
  typedAlbumFields: typedAlbumFieldsSchema,
});

type EnrollmentPreferences = z.infer<typeof preferencesSchema>;

const INITIAL_PREFERENCES: EnrollmentPreferences = {
  hasOfferedRecoveryCode: false,
  typedAlbumFields: EMPTY_FIELDS,
};

export interface Enrollment {
  store: StoreApi<LearningState>;
  preferencesStore: StoreApi<EnrollmentPreferences>;
  uploads: UploadQueue;
  /** Learns the side from its next music. A question about an earlier side is asked first instead. */
  learnSide(choice: SideChoice): void;
  /** Keeps the tracks that were heard to their end. */
  stopLearning(): void;
  answerLengthQuestion(answer: LengthAnswer): void;
  dismissResult(): void;
  setOpenSheet(sheet: EnrollmentSheet | null): void;
  deleteLocalData(): Promise<void>;
  stop(): void;
}

export interface EnrollmentDependencies {
  api: ApiClient;
  network: Network;
  queryClient: QueryClient;
  storage: DeviceStorage;
  settings: Settings;
  listening: Listening;
  createId(): string;
}

export async function createEnrollment(dependencies: EnrollmentDependencies): Promise<Enrollment> {
  const { storage, settings, listening, createId } = dependencies;
  const store = createStore<LearningState>(() => INACTIVE);
  const preferencesStore = await openPersistedStore(storage, {
    key: 'enrollment-preferences',
    version: 1,
    schema: preferencesSchema,
    initialState: INITIAL_PREFERENCES,
  });
  const uploads = await createUploadQueue(dependencies);
  const drafts = createDraftStorage(storage);
  const saver = createSideSaver({ store, drafts, uploads, createId });
  let follower: SideFollower | null = null;

  function learnSide(choice: SideChoice): void {
    follower?.end();
    if (store.getState().learning.phase === 'asking') {
      return store.setState({ openSheet: 'lengthQuestion' });
    }
    // Only Vinyl mode follows a record side by side.
    settings.update({ micOn: true, mode: 'vinyl' });
    if (!listening.startSide(choice.album, choice.side.label, { isEnrolling: true })) return;

    store.setState({ learning: { phase: 'waiting', ...choice }, openSheet: null });
    follower = followSide(listening, choice, {
      onStart: () => store.setState({ learning: { phase: 'recording', ...choice } }),
      onCheckpoint: drafts.write,
      onEnd(draft) {
        follower = null;
        listening.stopEnrolling();
        if (draft) saver.submit(draft);
        else store.setState(INACTIVE);
      },
    });
  }

  function stopLearning(): void {
    const isWaiting = store.getState().learning.phase === 'waiting';
    follower?.end();
    if (isWaiting) listening.endSession();
  }

  function dismissResult(): void {
    const { learning } = store.getState();
    if (learning.phase !== 'finished') return;
    // The recovery code is offered only once the server has something to recover.
    const isPending = uploads.store.getState().uploads.some(({ id }) => id === learning.uploadId);
    if (learning.uploadId !== null && !isPending)
      preferencesStore.setState({ hasOfferedRecoveryCode: true });
    store.setState(INACTIVE);
  }

  const unsubscribe = listening.nowPlayingStore.subscribe(({ song }) => {
    const { learning } = store.getState();
    if (learning.phase === 'finished' && song && song.albumId !== learning.album.id) {
      store.setState({ learning: INACTIVE.learning });
    }
  });

  const interruptedDraft = await drafts.read();
  if (interruptedDraft) saver.submit(interruptedDraft);

  return {
    store,
    preferencesStore,
    uploads,
    learnSide,
    stopLearning,
    dismissResult,
    answerLengthQuestion: saver.answer,
    setOpenSheet(openSheet) {
      if (openSheet === 'recoveryCode') preferencesStore.setState({ hasOfferedRecoveryCode: true });
      store.setState({ openSheet });
    },
    deleteLocalData() {
      follower?.cancel();
      follower = null;
      drafts.remove();
      preferencesStore.setState(INITIAL_PREFERENCES);
      store.setState(INACTIVE);
      return uploads.deleteLocalData();
    },
    stop() {
      follower?.cancel();
      uploads.stop();
      unsubscribe();
    },
  };
}
