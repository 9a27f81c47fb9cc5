import express, { type RequestHandler } from 'express';
import { HttpError } from './errors.ts';

export const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
/** The largest valid body, a full sync page, has 12,000. */
const MAX_VALUE_COUNT = 20_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, OPEN_BRACE] = Buffer.from('"\\,[{');

/** Counts the array items and object members of UTF-8 JSON, each of which follows `,`, `[` or `{`. */
function countValues(json: Buffer): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA || byte === OPEN_BRACKET || byte === OPEN_BRACE) valueCount += 1;
  }
  return valueCount;
}

/** Parsing and validating the millions of values that fit in 5 MB would block the event loop for seconds. */
function verifyBody(_request: unknown, _response: unknown, body: Buffer, charset: string): void {
  if (charset !== 'utf-8') {
    throw new HttpError(415, 'unsupported_media_type', 'The charset must be utf-8.');
  }
  if (countValues(body) > MAX_VALUE_COUNT) {
    throw new HttpError(413, 'body_too_large', `The body exceeds ${MAX_VALUE_COUNT} JSON values.`);
  }
}

const requireJsonContentType: RequestHandler = (request, _response, next) => {
  // `is` returns null for a request without a body, which the route's schema then reports.
  if (request.is('json') === false && request.get('Content-Length') !== '0') {
    throw new HttpError(415, 'unsupported_media_type', 'Content-Type must be application/json.');
  }
  next();
};

export function createJsonBodyParser(limitBytes = DEFAULT_BODY_LIMIT_BYTES): RequestHandler[] {
  return [requireJsonContentType, express.json({ limit: limitBytes, verify: verifyBody })];
}
