import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable, isUnstorableText } from '../db/errors.ts';

export const errorSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'Error' });

interface HttpErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** Thrown by a route or service to answer with `{ error: { code, message } }`. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, code: string, message: string, options: HttpErrorOptions = {}) {
    super(message, options);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createDatabaseUnavailableError(cause: unknown): HttpError {
  return new HttpError(503, 'database_unavailable', 'The database did not answer.', {
    retryAfterSeconds: 5,
    cause,
  });
}

// Express and its body parser reject a malformed request with an error of this shape.
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) return createDatabaseUnavailableError(error);
  if (isUnstorableText(error)) {
    return new HttpError(400, 'invalid_request', 'Text must not contain NUL characters.');
  }

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (!clientError)
    return new HttpError(500, 'internal_error', 'The request failed on the server.');
  if (clientError.status === 413) {
    return new HttpError(413, 'body_too_large', `The body exceeds ${clientError.limit} bytes.`);
  }
  if (clientError.type === 'entity.parse.failed') {
    return new HttpError(400, 'invalid_request', 'The body is not a valid JSON object.');
  }
  return new HttpError(clientError.status, 'invalid_request', clientError.message);
}

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);

  const { status, code, message, retryAfterSeconds } = toHttpError(error);
  // pino-http writes `response.err` into the request's log line.
  if (status >= 500) response.err = error;
  if (retryAfterSeconds !== undefined)
    response.set('Retry-After', `${Math.ceil(retryAfterSeconds)}`);
  response.status(status).type('json').json({ error: { code, message } });
};
