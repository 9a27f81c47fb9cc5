import { randomUUID } from 'node:crypto';

import {
  createHistory,
  type History,
  type HistoryDependencies,
} from '@/features/history/create-history';
import type { NewPlay } from '@/features/history/play';

import { createMemoryHistoryStorage } from './memory-history-storage';

export function buildNewPlay(overrides: Partial<NewPlay> = {}): NewPlay {
  return {
    playedAt: Date.parse('2026-03-01T12:00:00Z'),
    trackTitle: 'Low Tide',
    artist: 'The Harbour Lights',
    albumId: 'master-1',
    sourceId: 11,
    albumTitle: 'Estuary',
    artUrl: '/artwork/1',
    mode: 'vinyl',
    ...overrides,
  };
}

export function createTestHistory(overrides: Partial<HistoryDependencies> = {}): History {
  return createHistory({
    historyStorage: createMemoryHistoryStorage(),
    storage: {
      reportFault(_fault, cause) {
        throw cause;
      },
    },
    clock: { now: () => Date.now() },
    createId: randomUUID,
    ...overrides,
  });
}

export async function listTrackTitles(history: History, search = ''): Promise<string[]> {
  const { plays } = await history.listPlays({ search, limit: 100_000 });
  return plays.map((play) => play.trackTitle);
}
