import type { RecognitionMatch } from '@/lib/api/api-types';
import { ApiError, requestData } from '@/lib/api/request-data';

import type { ListeningDependencies } from './listening-dependencies';
import type { SessionStore } from './session-store';
import { findCurrentCandidate, isRejectedCandidate, listCandidates } from './session/matches';
import { isAwaitingResponse } from './session/schedule';
import type { SessionEvent } from './session/session-event';

function toFailureEvent(error: unknown, queryId: number): SessionEvent {
  const status = error instanceof ApiError ? error.status : null;
  if (status === 429) return { type: 'queryRateLimited', queryId };
  return { type: 'queryFailed', queryId, reason: status === 404 ? 'noMatch' : 'serverUnreachable' };
}

/** Sends the sample of `queryId`. The request is aborted when the session drops the query. */
export async function sendQuery(
  { services, albums, quota }: ListeningDependencies,
  sessionStore: SessionStore,
  queryId: number,
  fingerprint: string,
): Promise<void> {
  if (!isAwaitingResponse(sessionStore.getState(), queryId)) return;
  const { mode, record } = sessionStore.getState();
  const body = {
    fingerprint,
    mode,
    currentAlbumId: record?.isOverLimit ? undefined : record?.albumId,
    speedRatio: record?.measuredSpeedRatio ?? undefined,
  };
  const controller = new AbortController();
  const unsubscribe = sessionStore.subscribe((session) => {
    if (!isAwaitingResponse(session, queryId)) controller.abort();
  });

  let match: RecognitionMatch;
  try {
    const request = services.api.POST('/recognize', { body, signal: controller.signal });
    match = await requestData(request).finally(unsubscribe);
  } catch (error) {
    return sessionStore.dispatch(toFailureEvent(error, queryId));
  }

  // A response that comes too late must not take one of the month's free records.
  sessionStore.dispatch({ type: 'tick' });
  const session = sessionStore.getState();
  if (!isAwaitingResponse(session, queryId)) return;

  const candidates = listCandidates(match);
  const preferred = findCurrentCandidate(session, match) ?? albums.chooseCandidate(candidates);
  if (isRejectedCandidate(session, preferred)) {
    return sessionStore.dispatch({ type: 'queryFailed', queryId, reason: 'noMatch' });
  }
  // At the limit, another album that holds the recording may be one that is already counted.
  const claimed = [preferred, ...candidates].find(({ albumId }) => quota.claimRecord(albumId));
  const candidate = claimed ?? preferred;
  const isOverLimit = claimed === undefined;
  sessionStore.dispatch({ type: 'matched', queryId, match, candidate, isOverLimit });
}
