import type { Generated } from 'kysely';
import type { RecordKind } from './merge-record.ts';

export type CodeKind = 'link' | 'recovery';
export type DevicePlatform = 'ios' | 'android' | 'desktop';

export interface SyncTables {
  sync_groups: {
    id: Generated<string>;
    last_sequence: Generated<number>;
    stored_bytes: Generated<string>;
  };
  sync_devices: {
    install_hash: string;
    /** Names the device to the others in its group. Unlike the install id it is no credential. */
    id: Generated<string>;
    group_id: string | null;
    /** True from an unlink or a deletion of the group until the device registers again. */
    is_revoked: Generated<boolean>;
    name: string | null;
    platform: DevicePlatform | null;
    last_seen_at: Date | null;
  };
  sync_records: {
    group_id: string;
    kind: RecordKind;
    key: string;
    sequence: number;
    /** JSON text, `null` for a tombstone. jsonb would refuse NUL and unpaired surrogates. */
    value: string;
    updated_at: Date;
  };
  sync_codes: {
    code_hash: string;
    group_id: string;
    kind: CodeKind;
    created_at: Date;
    expires_at: Date | null;
  };
  sync_usage_counters: {
    key: string;
    amount: number;
    expires_at: Date;
  };
}
