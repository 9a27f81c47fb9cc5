import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { HttpError } from '../http/errors.ts';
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
        try {
          await sql`select 1`.execute(db);
        } catch (cause) {
          throw new HttpError(503, 'database_unavailable', 'The database did not answer.', {
            cause,
          });
        }
        return { status: 'ok' as const };
      },
    }),
  ];
}
