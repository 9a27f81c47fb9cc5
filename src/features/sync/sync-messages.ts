import { formatDistanceStrict } from 'date-fns';

import { ApiError, isOfflineError } from '@/lib/api/request-data';

const JUST_NOW_MS = 90_000;

const MESSAGES_BY_CODE: Record<string, string> = {
  code_not_found: 'That code is wrong, has expired or was already used.',
  already_linked: 'That code is for a device that is already linked. Enter it on the new one.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  device_unlinked: 'This device was unlinked. Turn sync on again first.',
  device_not_found: 'That device is no longer linked.',
};

export function describeSyncError(error: unknown): string {
  if (isOfflineError(error)) {
    return 'Gatefold can’t be reached. Check your connection and try again.';
  }
  const code = error instanceof ApiError ? error.code : null;
  return MESSAGES_BY_CODE[code ?? ''] ?? 'Something went wrong. Try again in a moment.';
}

export function formatTimeAgo(timeMs: number, nowMs: number): string {
  return nowMs - timeMs < JUST_NOW_MS ? 'just now' : `${formatDistanceStrict(timeMs, nowMs)} ago`;
}
