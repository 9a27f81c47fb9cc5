import type { Database } from '../db/database.ts';

/** Returns the id of the install's sync group, or null when it has none. */
export async function findOwnerId(_db: Database, _installHash: string): Promise<string | null> {
  return null;
}

/** Returns the id of the install's sync group, and creates the group when it has none. */
export async function ensureOwnerId(_db: Database, _installHash: string): Promise<string> {
  throw new Error('ensureOwnerId is not implemented');
}
