import { HttpError } from '../http/errors.ts';

export type UpstreamSource = 'Discogs' | 'Wikipedia';

const STATUS_BY_KIND = {
  failed: 502,
  disabled: 503,
  rate_limited: 503,
  /** A low-priority request left the remaining budget to more urgent ones. */
  deferred: 503,
  timeout: 504,
};

export interface UpstreamFailure {
  kind: keyof typeof STATUS_BY_KIND;
  message: string;
  retryAfterSeconds?: number;
}

/** Discogs or Wikipedia gave no usable answer. Uncaught, it becomes a 502, 503 or 504. */
export class UpstreamError extends HttpError {
  readonly failure: UpstreamFailure;

  constructor(failure: UpstreamFailure, cause?: unknown) {
    super(STATUS_BY_KIND[failure.kind], `upstream_${failure.kind}`, failure.message, {
      retryAfterSeconds: failure.retryAfterSeconds,
      cause,
    });
    this.failure = failure;
  }
}

/** Resolves to the `UpstreamError` that `promise` rejects with. Other errors propagate. */
export async function catchUpstreamError<Value>(
  promise: Promise<Value>,
): Promise<Value | UpstreamError> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof UpstreamError) return error;
    throw error;
  }
}

export const UPSTREAM_ERROR_DESCRIPTIONS = {
  502: 'Discogs failed or sent an unusable response.',
  503: 'Discogs is not configured, or its request budget is used up (see `Retry-After`).',
  504: 'Discogs did not answer in time.',
};
