import type { ColumnType } from 'kysely';
import type { UpstreamFailure } from './errors.ts';

type JsonColumn<Value> = ColumnType<Value, string | null | undefined, string | null>;

export interface UpstreamTables {
  upstream_cache: {
    key: string;
    value: JsonColumn<unknown>;
    /** Why the last load failed, for the instances that were waiting for it. */
    failure: JsonColumn<UpstreamFailure | null>;
    fetched_at: Date;
    expires_at: Date;
    /** Set while one instance loads the value. */
    lease_expires_at: Date | null;
  };
  upstream_budgets: {
    source: string;
    /** Requests per minute. */
    request_limit: number;
    /** Ascending epoch times of the requests in the last minute. */
    request_times_ms: number[];
    blocked_until_ms: number;
  };
}
