import { removeCorruptValues } from '@/lib/persisted-store';
import type { Runtime } from '@/runtime/create-runtime';

import { DEFAULT_PREFERENCES } from './settings-schema';

/** The server's copy goes first: when that fails, the device is unchanged and the user can retry. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  await runtime.enrollment.uploads.runWhilePaused(runtime.sync.deleteRemoteData);

  // Before the session ends, which would otherwise save the side that is being learned.
  const enrollmentDeletion = runtime.enrollment.deleteLocalData();
  runtime.listening.endSession();
  // Deleting data must not switch the microphone back on.
  runtime.settings.update({
    ...DEFAULT_PREFERENCES,
    micOn: runtime.settings.store.getState().micOn,
  });
  runtime.albums.deleteLocalData();
  runtime.quota.deleteLocalData();
  runtime.sync.deleteLocalData();
  runtime.services.fileSharing.deleteCopies();
  await Promise.all([
    enrollmentDeletion,
    runtime.history.deleteLocalData(),
    runtime.loops.deleteLocalData(),
    runtime.linerNotes.deleteLocalData(),
    removeCorruptValues(runtime.storage),
  ]);
  void runtime.queryClient.resetQueries();
}
