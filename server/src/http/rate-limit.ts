import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { HttpError } from './errors.ts';

export interface RateLimit {
  per: 'ip' | 'install';
  limit: number;
  /** Defaults to one minute. */
  windowMs?: number;
}

/** Answers 429 with `Retry-After` above the limit. Each server instance counts on its own. */
export function createRateLimiter({ per, limit, windowMs = 60_000 }: RateLimit): RequestHandler {
  const message = `The limit of ${limit} requests in ${windowMs / 1000} s was exceeded.`;
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // Any client can send these headers; TRUST_PROXY alone decides whether they count.
    validate: { xForwardedForHeader: false, forwardedHeader: false, singleCount: false },
    ...(per === 'install' && { keyGenerator: (_request, response) => response.locals.installHash }),
    handler: (_request, _response, next) => next(new HttpError(429, 'rate_limited', message)),
  });
}
