import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { BaseContext } from '../context.ts';
import { UpstreamError } from './errors.ts';

/** Increment when the shape of a cached value changes; older entries are then never read. */
const FORMAT_VERSION = 1;
const LEASE_MS = 10_000;
const POLL_INTERVAL_MS = 25;
const MAX_MEMORY_ENTRY_COUNT = 500;

export interface Cached<Value> {
  value: Value;
  fetchedAt: Date;
}

interface Entry extends Cached<unknown> {
  expiresAt: Date;
}

/** Upstream results in PostgreSQL. An expired value is never returned. Callers must not mutate one. */
export interface UpstreamCache {
  /** Concurrent calls for one `key`, on any instance, run `load` once and share its outcome. */
  getOrLoad<Value>(key: string, ttlMs: number, load: () => Promise<Value>): Promise<Cached<Value>>;
  /** Returns the values that are already cached, by key. */
  findMany<Value>(keys: string[]): Promise<Map<string, Value>>;
  deleteExpired(): Promise<void>;
}

/** Builds a key of bounded length that does not reveal what a user searched for. */
export function createCacheKey(namespace: string, parameters: unknown): string {
  return `${namespace}:${createHash('sha256').update(JSON.stringify(parameters)).digest('hex')}`;
}

function toEntry(row: { value: unknown; fetched_at: Date; expires_at: Date }): Entry {
  return { value: row.value, fetchedAt: row.fetched_at, expiresAt: row.expires_at };
}

function isDeferred(error: unknown): boolean {
  return error instanceof UpstreamError && error.failure.kind === 'deferred';
}

export function createUpstreamCache({ config, db, clock }: BaseContext): UpstreamCache {
  // Answers from one base URL, such as a stand-in's, must not be served for another.
  const baseUrls = [config.discogsBaseUrl, config.wikipediaBaseUrl];
  const keyPrefix = `${createCacheKey(`v${FORMAT_VERSION}`, baseUrls).slice(0, 16)}:`;
  const toStoredKey = (key: string): string => keyPrefix + key;
  // A value never changes before it expires, so each instance can keep the recent ones.
  const recentValues = new LRUCache<string, Entry>({ max: MAX_MEMORY_ENTRY_COUNT });
  const pendingLoads = new Map<string, Promise<Entry>>();
  const hasNoLease = sql<boolean>`coalesce(upstream_cache.lease_expires_at <= now(), true)`;

  function findRecent(key: string): Entry | undefined {
    const entry = recentValues.get(key);
    return entry && entry.expiresAt > clock.now() ? entry : undefined;
  }

  /** A lease instead of a lock, so that no connection is held during the upstream request. */
  async function acquireLease(key: string): Promise<boolean> {
    const now = clock.now();
    const lease = {
      failure: null,
      lease_expires_at: sql<Date>`now() + ${LEASE_MS} * interval '1 millisecond'`,
    };
    const row = await db
      .insertInto('upstream_cache')
      .values({ key, fetched_at: now, expires_at: new Date(0), ...lease })
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet(lease)
          .where('upstream_cache.expires_at', '<=', now)
          .where(hasNoLease),
      )
      .returning('key')
      .executeTakeFirst();
    return row !== undefined;
  }

  async function loadAndStore(
    key: string,
    ttlMs: number,
    load: () => Promise<unknown>,
  ): Promise<Entry> {
    const releaseLease = db
      .updateTable('upstream_cache')
      .set({ lease_expires_at: null })
      .where('key', '=', key);
    try {
      const fetchedAt = clock.now();
      const value = await load();
      const expiresAt = new Date(fetchedAt.getTime() + ttlMs);
      await releaseLease
        .set({ value: JSON.stringify(value), fetched_at: fetchedAt, expires_at: expiresAt })
        .execute();
      return { value, fetchedAt, expiresAt };
    } catch (error) {
      const isShared = error instanceof UpstreamError && !isDeferred(error);
      await releaseLease
        .set({ failure: isShared ? JSON.stringify(error.failure) : null })
        .execute();
      throw error;
    }
  }

  async function readOrLoad(
    key: string,
    ttlMs: number,
    load: () => Promise<unknown>,
  ): Promise<Entry> {
    for (let hasWaited = false; ; hasWaited = true) {
      const row = await db
        .selectFrom('upstream_cache')
        .select(['value', 'failure', 'fetched_at', 'expires_at', hasNoLease.as('has_no_lease')])
        .where('key', '=', key)
        .executeTakeFirst();
      if (row && row.expires_at > clock.now()) return toEntry(row);
      if (hasWaited && row?.failure) throw new UpstreamError(row.failure);
      if ((row?.has_no_lease ?? true) && (await acquireLease(key))) {
        return loadAndStore(key, ttlMs, load);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function getOrLoad<Value>(
    key: string,
    ttlMs: number,
    load: () => Promise<Value>,
  ): Promise<Cached<Value>> {
    const recent = findRecent(key);
    if (recent) return recent as Cached<Value>;

    const pendingLoad = pendingLoads.get(key) as Promise<Cached<Value>> | undefined;
    if (pendingLoad) {
      // This caller may have a higher priority than the one that was deferred.
      return pendingLoad.catch((error: unknown) => {
        if (isDeferred(error)) return getOrLoad(key, ttlMs, load);
        throw error;
      });
    }
    const newLoad = readOrLoad(toStoredKey(key), ttlMs, load).finally(() => {
      pendingLoads.delete(key);
    });
    pendingLoads.set(key, newLoad);
    const loaded = await newLoad;
    recentValues.set(key, loaded);
    return loaded as Cached<Value>;
  }

  return {
    getOrLoad,

    async findMany<Value>(keys: string[]) {
      const entries = new Map(keys.map((key) => [key, findRecent(key)]));
      const missingKeys = keys.filter((key) => !entries.get(key));
      const rows = await db
        .selectFrom('upstream_cache')
        .select(['key', 'value', 'fetched_at', 'expires_at'])
        .where(sql<boolean>`key = any(${missingKeys.map(toStoredKey)})`)
        .where('expires_at', '>', clock.now())
        .execute();
      for (const row of rows) {
        const key = row.key.slice(keyPrefix.length);
        entries.set(key, toEntry(row));
        recentValues.set(key, toEntry(row));
      }
      return new Map(
        [...entries].flatMap(([key, entry]) => (entry ? [[key, entry.value as Value]] : [])),
      );
    },

    async deleteExpired() {
      await db
        .deleteFrom('upstream_cache')
        .where('expires_at', '<=', clock.now())
        .where(hasNoLease)
        .execute();
    },
  };
}
