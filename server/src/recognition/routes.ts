import type { Context } from '../context.ts';
import type { Route } from '../http/route.ts';

export function createRecognitionRoutes(_context: Context): Route[] {
  return [];
}
