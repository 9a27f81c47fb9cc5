import { ensureDatabase } from '../dev/database.ts';
import { getTestDatabaseUrl } from './database.ts';

export async function setup() {
  await ensureDatabase(getTestDatabaseUrl());
}
