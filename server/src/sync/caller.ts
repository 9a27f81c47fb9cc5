import { createHash } from 'node:crypto';
import { ipKeyGenerator } from 'express-rate-limit';
import type { RouteInput } from '../http/route.ts';

export interface Caller {
  installHash: string;
  /** The hash of the IP address, or of its subnet for IPv6. */
  addressHash: string;
}

export function getCaller({ installHash, request }: RouteInput<unknown, unknown, unknown>): Caller {
  const address = ipKeyGenerator(request.ip ?? '');
  return { installHash, addressHash: createHash('sha256').update(address).digest('hex') };
}
