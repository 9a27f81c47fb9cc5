import type { Migration } from 'kysely';
import * as sync from './001-sync.ts';
import * as albums from './002-albums.ts';
import * as recognition from './003-recognition.ts';
import * as catalog from './004-catalog.ts';
import * as enrollments from './005-enrollments.ts';

export const migrations: Record<string, Migration> = {
  '001-sync': sync,
  '002-albums': albums,
  '003-recognition': recognition,
  '004-catalog': catalog,
  '005-enrollments': enrollments,
};
