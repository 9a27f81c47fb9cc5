import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '@/lib/clock';
import type { DeviceStorage } from '@/lib/persisted-store';
import { createRetryingWriter } from '@/lib/retrying-writer';

import {
  playDetailsSchema,
  type NewPlay,
  type Play,
  type PlayAlbumFields,
  type PlayDetails,
} from './play';
import { createPlayReplica, type PlayReplica } from './play-replica';
import { createPendingRow, parsePlayDetails } from './play-row';
import { parseSearchTerms } from './search-text';
import type { HistoryStorage, PageKey, RowUpdate } from './storage/history-storage';
import { updateAllRows } from './storage/update-all-rows';

const RECENT_ART_PLAY_COUNT = 500;

export interface HistoryDependencies {
  historyStorage: HistoryStorage;
  storage: Pick<DeviceStorage, 'reportFault'>;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}

export interface HistoryState {
  /** Grows when the plays change, here or through sync. */
  revision: number;
  /** Grows when the plays change on this device. */
  localRevision: number;
}

export interface PlayQuery {
  search?: string;
  after?: PageKey | null;
  limit: number;
}

export interface PlayPage {
  plays: Play[];
  /** Rows of this page that could not be read. They stay stored. */
  corruptCount: number;
  nextKey: PageKey | null;
}

export interface History {
  store: StoreApi<HistoryState>;
  replica: PlayReplica;
  /** Returns the play's id. A failed write is reported and retried, and does not reject. */
  recordPlay(play: NewPlay): Promise<string>;
  /** Does nothing when the play was deleted. */
  correctPlay(playId: string, albumFields: PlayAlbumFields): Promise<void>;
  /** Deletes a play that was written in error. Like `recordPlay`, it retries and does not reject. */
  retractPlay(playId: string): Promise<void>;
  deletePlay(playId: string): Promise<void>;
  /** Undoes `deletePlay`. A tombstone is final, so the play returns under a new id. */
  restorePlay(play: Play): Promise<void>;
  deleteAllPlays(): Promise<void>;
  listPlays(query: PlayQuery): Promise<PlayPage>;
  /** Distinct covers, most recently played first. */
  getRecentArtUrls(limit: number): Promise<string[]>;
  /** Removes the database without writing tombstones. */
  deleteLocalData(): Promise<void>;
  stop(): void;
}

export function createHistory(dependencies: HistoryDependencies): History {
  const { historyStorage, storage, clock, createId } = dependencies;
  const store = createStore<HistoryState>(() => ({ revision: 0, localRevision: 0 }));
  const writer = createRetryingWriter((error) => storage.reportFault('writeFailed', error));

  function publishRemoteChange(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function publishLocalChange(): void {
    const { revision, localRevision } = store.getState();
    store.setState({ revision: revision + 1, localRevision: localRevision + 1 });
  }

  async function updatePlay(playId: string, update: RowUpdate): Promise<void> {
    if ((await historyStorage.updateRows([playId], update)) > 0) publishLocalChange();
  }

  async function insertPlay(uncheckedDetails: PlayDetails): Promise<string> {
    const id = createId();
    const details = playDetailsSchema.parse(uncheckedDetails);
    const newRow = createPendingRow({ id, details, updatedAt: clock.now() });
    await writer.submit(() => updatePlay(id, (_id, row) => (row ? null : newRow)));
    return id;
  }

  function correctPlay(playId: string, albumFields: PlayAlbumFields): Promise<void> {
    const correctRow: RowUpdate = (id, row) => {
      const details = row?.details && parsePlayDetails(row.details);
      if (!row || !details) return null;
      return createPendingRow({
        id,
        details: playDetailsSchema.parse({ ...details, ...albumFields }),
        // An acknowledgement tells two versions apart by updatedAt.
        updatedAt: clock.now() + (clock.now() === row.updatedAt ? 1 : 0),
      });
    };
    return writer.submit(() => updatePlay(playId, correctRow));
  }

  const deleteRow: RowUpdate = (id, row) =>
    row && row.details !== null
      ? createPendingRow({ id, details: null, updatedAt: clock.now() })
      : null;

  async function listPlays({ search = '', after = null, limit }: PlayQuery): Promise<PlayPage> {
    const terms = parseSearchTerms(search);
    const rows = await historyStorage.listLiveRows({ terms, after, limit });
    const plays = rows.flatMap(({ id, details: json }) => {
      const details = parsePlayDetails(json);
      return details ? [{ id, ...details }] : [];
    });
    const lastRow = rows.length === limit ? rows[limit - 1] : null;
    return {
      plays,
      corruptCount: rows.length - plays.length,
      nextKey: lastRow && { playedAt: lastRow.playedAt, id: lastRow.id },
    };
  }

  return {
    store,
    replica: createPlayReplica(historyStorage, publishRemoteChange),
    recordPlay: (play) => insertPlay({ ...play, playedAt: new Date(play.playedAt).toISOString() }),
    correctPlay,
    retractPlay: (playId) => writer.submit(() => updatePlay(playId, deleteRow)),
    deletePlay: (playId) => updatePlay(playId, deleteRow),
    async restorePlay(play) {
      await insertPlay(play);
    },
    deleteAllPlays: () => updateAllRows(historyStorage, deleteRow).finally(publishLocalChange),
    listPlays,
    async getRecentArtUrls(limit) {
      const { plays } = await listPlays({ limit: RECENT_ART_PLAY_COUNT });
      return [...new Set(plays.flatMap((play) => play.artUrl ?? []))].slice(0, limit);
    },
    async deleteLocalData() {
      writer.clear();
      await historyStorage.destroy();
      publishLocalChange();
    },
    stop: writer.clear,
  };
}
