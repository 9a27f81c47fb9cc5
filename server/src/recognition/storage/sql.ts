import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';

/** An `int[]` parameter. The driver's own array encoding escapes each element, which is slow for thousands. */
export function toIntegerArray(integers: number[] | Uint32Array): RawBuilder<number[]> {
  return sql`${`{${integers.join()}}`}::int[]`;
}

/** Matches the rows of `ownerId`, or the public rows for null. Unlike `is not distinct from`, it uses an index. */
export function hasOwner(ownerId: string | null): RawBuilder<boolean> {
  return ownerId === null ? sql`owner_id is null` : sql`owner_id = ${ownerId}`;
}

/** Runs `action` in `db` when that is a transaction, and in a new one otherwise. */
export function withTransaction<Result>(
  db: Database,
  action: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? action(db) : db.transaction().execute(action);
}
