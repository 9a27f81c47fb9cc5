import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { createDatabaseUnavailableError } from '../http/errors.ts';
import { defineRoute, type Route } from '../http/route.ts';

export function createHealthRoutes({ db }: Context): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server can reach its database',
      isPublic: true,
      response: z.object({ status: z.literal('ok') }),
      async handle() {
        await sql`select 1`.execute(db).catch((cause: unknown) => {
          throw createDatabaseUnavailableError(cause);
        });
        return { status: 'ok' as const };
      },
    }),
  ];
}
