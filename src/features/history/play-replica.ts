import type { PlayVersion } from './play';
import { createSyncedRow, markRowPending, parsePlayDetails } from './play-row';
import type { HistoryStorage, PlayRow } from './storage/history-storage';
import { updateAllRows } from './storage/update-all-rows';

/** The `updatedAt` of a value that is uploaded without having been edited. It loses every conflict. */
export const UNEDITED_TIME = 0;

/** The history as sync sees it. */
export interface PlayReplica {
  /** Deletions come first and alone, because the server accepts them when its storage is full. */
  listPending(limit: number): Promise<PlayVersion[]>;
  /**
   * Removes uploaded versions from the queue and, in the same write, stores those that won against
   * them. A play that changed after the upload began stays in the queue.
   */
  acknowledge(uploaded: PlayVersion[], superseded: PlayVersion[]): Promise<void>;
  applyRemote(versions: PlayVersion[]): Promise<void>;
  /** Queues every play, for a sync group that may not have them. */
  queueAll(): Promise<void>;
  getCursor(): Promise<string | null>;
  setCursor(cursor: string | null): Promise<void>;
}

/** Compares no times: the server orders edits, because it can correct for each device's clock. */
function mergeRemotePlay(row: PlayRow | undefined, remote: PlayVersion): PlayRow | null {
  const remoteRow = createSyncedRow(remote);
  if (row === undefined) return remoteRow;
  if (row.pendingChange === null && row.details === remoteRow.details) return null;
  if (remote.details === null) return remoteRow;
  if (row.details === null) return markRowPending(row);
  const hasLocalEdit = row.pendingChange !== null && row.updatedAt !== UNEDITED_TIME;
  return hasLocalEdit ? null : remoteRow;
}

function isSameVersion(row: PlayRow, { details, updatedAt }: PlayVersion): boolean {
  return row.updatedAt === updatedAt && (row.details === null) === (details === null);
}

export function createPlayReplica(
  storage: HistoryStorage,
  onRemoteChange: () => void,
): PlayReplica {
  function updateVersions(
    versions: PlayVersion[],
    update: (row: PlayRow | undefined, version: PlayVersion) => PlayRow | null,
  ): Promise<number> {
    if (versions.length === 0) return Promise.resolve(0);
    const versionsById = new Map(versions.map((version) => [version.id, version]));
    return storage.updateRows([...versionsById.keys()], (id, row) =>
      update(row, versionsById.get(id) as PlayVersion),
    );
  }

  async function listPending(limit: number): Promise<PlayVersion[]> {
    const deletions = await storage.listPendingRows('delete', limit);
    const rows = deletions.length > 0 ? deletions : await storage.listPendingRows('save', limit);
    const versions: PlayVersion[] = [];
    const corruptIds: string[] = [];
    for (const { id, details: json, updatedAt } of rows) {
      const details = json === null ? null : parsePlayDetails(json);
      if (details === undefined) corruptIds.push(id);
      else versions.push({ id, details, updatedAt });
    }
    if (corruptIds.length === 0) return versions;

    // A corrupt row stays stored, and History reports it, but it must not block the queue.
    await storage.updateRows(corruptIds, (_id, row) =>
      row?.pendingChange === 'save' ? { ...row, pendingChange: null } : null,
    );
    return versions.length > 0 ? versions : listPending(limit);
  }

  return {
    listPending,
    async acknowledge(uploaded, superseded) {
      const winnersById = new Map(superseded.map((version) => [version.id, version]));
      await updateVersions(uploaded, (row, version) => {
        if (row === undefined) return null;
        const acknowledgedRow = isSameVersion(row, version) ? { ...row, pendingChange: null } : row;
        const winner = winnersById.get(version.id);
        return (winner && mergeRemotePlay(acknowledgedRow, winner)) ?? acknowledgedRow;
      });
      if (superseded.length > 0) onRemoteChange();
    },
    async applyRemote(versions) {
      if ((await updateVersions(versions, mergeRemotePlay)) > 0) onRemoteChange();
    },
    queueAll: () =>
      updateAllRows(storage, (_id, row) =>
        row?.pendingChange === null ? markRowPending({ ...row, updatedAt: UNEDITED_TIME }) : null,
      ),
    getCursor: storage.getSyncCursor,
    setCursor: storage.setSyncCursor,
  };
}
