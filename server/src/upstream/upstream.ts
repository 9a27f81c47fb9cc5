import type { BaseContext } from '../context.ts';

/** The Discogs and Wikipedia clients that all features of one server instance share. */
export type Upstream = Record<string, never>;

export function createUpstream(_context: BaseContext): Upstream {
  return {};
}
