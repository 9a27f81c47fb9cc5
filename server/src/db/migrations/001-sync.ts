import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_groups (
      id uuid primary key default gen_random_uuid(),
      last_sequence integer not null default 0,
      stored_bytes bigint not null default 0
    );

    create table sync_devices (
      install_hash text primary key,
      id uuid not null unique default gen_random_uuid(),
      group_id uuid references sync_groups,
      is_revoked boolean not null default false,
      name text,
      platform text,
      last_seen_at timestamptz
    );
    create index on sync_devices (group_id);

    create table sync_records (
      group_id uuid not null references sync_groups on delete cascade,
      kind text not null,
      key text not null,
      sequence integer not null,
      value text not null,
      updated_at timestamptz not null,
      primary key (group_id, kind, key)
    );
    -- The condition is always true. It hides this index from lookups by key, for which the planner
    -- picks it while a group is newer than the statistics, and then scans the group for each key.
    create unique index on sync_records (group_id, sequence) where sequence > 0;

    create table sync_codes (
      code_hash text primary key,
      group_id uuid not null references sync_groups on delete cascade,
      kind text not null,
      created_at timestamptz not null,
      expires_at timestamptz
    );
    create index on sync_codes (group_id);

    create table sync_usage_counters (
      key text primary key,
      amount double precision not null,
      expires_at timestamptz not null
    );
  `.execute(db);
}
