import { setTimeout as sleep } from 'node:timers/promises';
import type { BaseContext } from '../context.ts';
import { UpstreamError, type UpstreamSource } from './errors.ts';
import type { UpstreamTables } from './tables.ts';

const WINDOW_MS = 60_000;
const MAX_WAIT_MS = 2000;

/** The share of the limit that may be in use for a request of each priority to be sent. */
const SHARE_BY_PRIORITY = { playing: 1, interactive: 0.8, background: 0.5 };

export type Priority = keyof typeof SHARE_BY_PRIORITY;

type BudgetState = Omit<UpstreamTables['upstream_budgets'], 'source'>;

/** A moving one-minute request window that all server instances share. */
interface RequestBudget {
  /** Takes one request from the budget, or throws an `UpstreamError`. */
  acquire(priority: Priority): Promise<void>;
  /** Adopts the figures that the upstream's response headers report. */
  reportUsage(limit: number, remaining: number): Promise<void>;
  /** Refuses every request for `seconds`, and returns the error for the current one. */
  block(seconds: number): Promise<UpstreamError>;
}

function getWaitMs(state: BudgetState, priority: Priority, nowMs: number): number {
  const allowedCount = Math.max(1, Math.floor(state.request_limit * SHARE_BY_PRIORITY[priority]));
  const blockingRequestMs = state.request_times_ms.at(-allowedCount);
  const freeAtMs = blockingRequestMs === undefined ? 0 : blockingRequestMs + WINDOW_MS;
  return Math.max(0, freeAtMs - nowMs, state.blocked_until_ms - nowMs);
}

export function createRequestBudget(
  { db, clock }: Pick<BaseContext, 'db' | 'clock'>,
  source: UpstreamSource,
  initialLimit: number,
): RequestBudget {
  /** Runs `mutate` on the state under its row lock, and stores the result. */
  function updateState<Result>(
    mutate: (state: BudgetState, nowMs: number) => Result,
  ): Promise<Result> {
    return db.transaction().execute(async (trx) => {
      // The update changes nothing; it makes the statement lock and return an existing row.
      const state = await trx
        .insertInto('upstream_budgets')
        .values({ source, request_limit: initialLimit, request_times_ms: [], blocked_until_ms: 0 })
        .onConflict((conflict) => conflict.column('source').doUpdateSet({ source }))
        .returning(['request_limit', 'request_times_ms', 'blocked_until_ms'])
        .executeTakeFirstOrThrow();
      const nowMs = clock.now().getTime();
      state.request_times_ms = state.request_times_ms.filter((ms) => ms > nowMs - WINDOW_MS);
      const result = mutate(state, nowMs);
      await trx.updateTable('upstream_budgets').set(state).where('source', '=', source).execute();
      return result;
    });
  }

  /** Returns 0 on success, or else the time until a request of this priority can be sent. */
  function tryAcquire(priority: Priority): Promise<number> {
    return updateState((state, nowMs) => {
      const waitMs = getWaitMs(state, priority, nowMs);
      if (waitMs === 0) state.request_times_ms.push(nowMs);
      return waitMs;
    });
  }

  function createError(kind: 'rate_limited' | 'deferred', waitMs: number): UpstreamError {
    const retryAfterSeconds = Math.ceil(waitMs / 1000);
    const message = `The ${source} request budget is used up for ${retryAfterSeconds} s.`;
    return new UpstreamError({ kind, message, retryAfterSeconds });
  }

  return {
    async acquire(priority) {
      let waitMs = await tryAcquire(priority);
      if (priority === 'playing' && waitMs > 0 && waitMs <= MAX_WAIT_MS) {
        await sleep(waitMs);
        waitMs = await tryAcquire(priority);
      }
      if (waitMs > 0)
        throw createError(priority === 'playing' ? 'rate_limited' : 'deferred', waitMs);
    },

    reportUsage(limit, remaining) {
      return updateState((state, nowMs) => {
        state.request_limit = limit;
        // Other programs on this IP address use the same quota; count their requests as just sent.
        while (state.request_times_ms.length < limit - remaining)
          state.request_times_ms.push(nowMs);
      });
    },

    async block(seconds) {
      await updateState((state, nowMs) => {
        state.blocked_until_ms = Math.max(state.blocked_until_ms, nowMs + seconds * 1000);
      });
      return createError('rate_limited', seconds * 1000);
    },
  };
}
