import { z } from 'zod';
import { ALBUM_ERROR_DESCRIPTIONS } from '../albums/routes.ts';
import type { Context } from '../context.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { getCaller } from '../sync/caller.ts';
import {
  enrollmentListSchema,
  enrollmentSchema,
  sideUploadSchema,
  typedAlbumSchema,
} from './schemas.ts';
import { createTypedAlbum, deleteEnrollment, getEnrollmentList, saveSide } from './service.ts';

/** An hour of references is about 720 KB in base64. */
const SIDE_BODY_LIMIT_BYTES = 1536 * 1024;
const ALBUM_BODY_LIMIT_BYTES = 64 * 1024;
const WRITE_RATE_LIMIT = { per: 'ip', limit: 60 } as const;
const STORAGE_ERROR = { 409: 'The storage of the owner or of the server is full.' };

export function createEnrollmentsRoutes(context: Context): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/enrollments',
      operationId: 'listEnrollments',
      summary: 'List the records that this install and its linked devices have learned',
      response: enrollmentListSchema,
      handle: ({ installHash }) => getEnrollmentList(context, installHash),
    }),
    defineRoute({
      method: 'post',
      path: '/enrollments',
      operationId: 'saveEnrollmentSide',
      summary: "Store the fingerprints of a side's tracks, replacing earlier ones",
      body: sideUploadSchema,
      bodyLimitBytes: SIDE_BODY_LIMIT_BYTES,
      rateLimits: [WRITE_RATE_LIMIT],
      response: enrollmentSchema,
      errors: { ...ALBUM_ERROR_DESCRIPTIONS, ...STORAGE_ERROR },
      handle: (input) => saveSide(context, getCaller(input), input.body),
    }),
    defineRoute({
      method: 'post',
      path: '/enrollments/albums',
      operationId: 'createTypedAlbum',
      summary: 'Create a private album from typed-in details, to learn it next',
      body: typedAlbumSchema,
      bodyLimitBytes: ALBUM_BODY_LIMIT_BYTES,
      rateLimits: [WRITE_RATE_LIMIT],
      status: 201,
      response: enrollmentSchema,
      errors: STORAGE_ERROR,
      handle: (input) => createTypedAlbum(context, getCaller(input), input.body),
    }),
    defineRoute({
      method: 'delete',
      path: '/enrollments/{id}',
      operationId: 'deleteEnrollment',
      summary: 'Delete a learned record with its fingerprints',
      params: z.object({ id: z.guid() }),
      errors: { 404: 'This install has no enrollment with this id.' },
      handle: ({ installHash, params }) => deleteEnrollment(context, installHash, params.id),
    }),
  ];
}
