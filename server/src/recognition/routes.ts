import type { Context } from '../context.ts';
import { decodeQuery, FingerprintFormatError, type Fingerprint } from '../fingerprint.ts';
import { HttpError } from '../http/errors.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { createAdmissionQueue } from './admission-queue.ts';
import { registerBackgroundCompaction } from './background-compaction.ts';
import { recognitionMatchSchema, recognitionRequestSchema } from './schemas.ts';
import { recognizeQuery } from './service.ts';

const BODY_LIMIT_BYTES = 8192;
// Three overlap their database waits and leave most of the pool to other routes. The app gives up after 8 s.
const ADMISSION_LIMITS = { concurrency: 3, maxWaitingCount: 32, maxWaitMs: 3000 };

function parseQuery(fingerprint: string): Fingerprint {
  try {
    return decodeQuery(fingerprint);
  } catch (error) {
    if (!(error instanceof FingerprintFormatError)) throw error;
    throw new HttpError(400, 'invalid_fingerprint', error.message);
  }
}

export function createRecognitionRoutes(context: Context): Route[] {
  const runAdmitted = createAdmissionQueue(ADMISSION_LIMITS);
  registerBackgroundCompaction(context);

  return [
    defineRoute({
      method: 'post',
      path: '/recognize',
      operationId: 'recognize',
      summary: 'Identify the track that a fingerprint was taken from',
      body: recognitionRequestSchema,
      bodyLimitBytes: BODY_LIMIT_BYTES,
      rateLimits: [{ per: 'install', limit: context.config.recognizeRateLimitPerMinute }],
      response: recognitionMatchSchema,
      errors: {
        404: 'No indexed recording matches the fingerprint.',
        503: 'Too many recognitions are waiting.',
      },
      async handle({ body: { fingerprint, currentAlbumId, speedRatio }, installHash }) {
        const query = parseQuery(fingerprint);
        const match = await runAdmitted(() =>
          recognizeQuery(context.db, {
            query,
            installHash,
            currentAlbumId,
            speedRatio,
          }),
        );
        if (!match)
          throw new HttpError(404, 'no_match', 'No indexed recording matches the fingerprint.');
        return match;
      },
    }),
  ];
}
