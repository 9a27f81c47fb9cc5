import type { Context } from '../context.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { schedulePeriodicTask } from '../periodic-task.ts';
import { getCaller } from './caller.ts';
import { createDeviceRoutes, UNLINKED_ERROR } from './device-routes.ts';
import { deleteGroup } from './device-service.ts';
import { deleteExpiredRows } from './limits.ts';
import { pullRecords, pushRecords } from './record-service.ts';
import { pageSchema, pullQuerySchema, pushRequestSchema, pushResultSchema } from './schemas.ts';

// Holds a full page of plays whose texts all have the maximum length in three-byte characters.
const PUSH_BODY_LIMIT_BYTES = 5 * 1024 * 1024;
const CLEANUP_INTERVAL_MS = 3_600_000;

export function createSyncRoutes(context: Context): Route[] {
  schedulePeriodicTask(context, {
    name: 'sync cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    run: () => deleteExpiredRows(context),
  });
  return [
    defineRoute({
      method: 'put',
      path: '/sync',
      operationId: 'pushRecords',
      summary: "Merge plays, record uses and settings into this install's group",
      body: pushRequestSchema,
      bodyLimitBytes: PUSH_BODY_LIMIT_BYTES,
      response: pushResultSchema,
      errors: { ...UNLINKED_ERROR, 409: 'The storage of the group or of the server is full.' },
      handle: (input) => pushRecords(context, getCaller(input), input.body),
    }),
    defineRoute({
      method: 'get',
      path: '/sync',
      operationId: 'pullRecords',
      summary: "List the group's records that changed after a cursor",
      query: pullQuerySchema,
      response: pageSchema,
      errors: UNLINKED_ERROR,
      handle: (input) => pullRecords(context, getCaller(input), input.query),
    }),
    defineRoute({
      method: 'delete',
      path: '/sync',
      operationId: 'deleteGroup',
      summary: "Delete the group's records, codes and enrollments, and unlink all its devices",
      handle: (input) => deleteGroup(context, getCaller(input)),
    }),
    ...createDeviceRoutes(context),
  ];
}
