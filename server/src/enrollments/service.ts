import { resolveAlbum } from '../albums/resolve-album.ts';
import { buildAlbum } from '../albums/service.ts';
import { sumDurations } from '../albums/tracklist/duration.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { HttpError } from '../http/errors.ts';
import { addRecording, removeRecordings } from '../recognition/index.ts';
import type { Caller } from '../sync/caller.ts';
import { findOwnerId, lockOwnerId } from '../sync/owners.ts';
import {
  consumeAddressAllowance,
  requireRoomForAlbum,
  requireRoomForRecordings,
} from './limits.ts';
import { describePressing, describeTypedAlbum } from './new-enrollment.ts';
import { parseTracks, type LearnedTrack } from './references.ts';
import {
  findEnrollments,
  getRecordingIds,
  insertEnrollment,
  removeEnrollment,
  setUpdatedAt,
  updateTrack,
  type StoredEnrollment,
  type StoredTrack,
} from './repository.ts';
import type { Enrollment, EnrollmentList, SideUpload, TypedAlbum } from './schemas.ts';
import { listEnrollmentSummaries } from './summaries.ts';

export async function getEnrollmentList(
  { db, config }: Context,
  installHash: string,
): Promise<EnrollmentList> {
  const ownerId = await findOwnerId(db, installHash);
  const enrollments = ownerId ? await listEnrollmentSummaries(db, ownerId) : [];
  const usedMs = enrollments.reduce((sum, { learnedDurationMs }) => sum + learnedDurationMs, 0);
  return { enrollments, usedMs, limitMs: config.enrollmentLimitMs };
}

export async function createTypedAlbum(
  context: Context,
  caller: Caller,
  album: TypedAlbum,
): Promise<Enrollment> {
  await consumeAddressAllowance(context, caller, 0);
  return context.db.transaction().execute(async (trx) => {
    const ownerId = await lockOwnerId(trx, caller.installHash);
    await requireRoomForAlbum(trx, ownerId);
    const now = context.clock.now();
    const { id } = await insertEnrollment(trx, ownerId, describeTypedAlbum(album), now);
    const [summary] = await listEnrollmentSummaries(trx, ownerId, id);
    return summary;
  });
}

function findTrack(enrollment: StoredEnrollment, position: number): StoredTrack {
  const track = enrollment.tracks.find((candidate) => candidate.position === position);
  if (track) return track;
  const message = `${enrollment.pressingId} has no track at position ${position}.`;
  throw new HttpError(400, 'unknown_track', message);
}

async function replaceTracks(
  context: Context,
  trx: Database,
  { ownerId, enrollment }: { ownerId: string; enrollment: StoredEnrollment },
  tracks: LearnedTrack[],
): Promise<void> {
  const replacedTracks = tracks
    .map(({ position }) => findTrack(enrollment, position))
    .filter(({ recordingId }) => recordingId !== null);
  const addedMs = sumDurations(tracks) - sumDurations(replacedTracks);
  await requireRoomForRecordings(context, trx, ownerId, addedMs);

  for (const { position, reference, durationMs } of tracks) {
    const recordingId = await addRecording(trx, { reference, ownerId });
    await updateTrack(trx, enrollment.id, { position, durationMs, recordingId });
  }
  // Last, because deleting a recording deletes the tracks that still refer to it.
  await removeRecordings(trx, getRecordingIds(replacedTracks));
  await setUpdatedAt(trx, enrollment.id, context.clock.now());
}

/** Stores the uploaded tracks in place of earlier ones at their positions, so a retry is harmless. */
export async function saveSide(
  context: Context,
  caller: Caller,
  upload: SideUpload,
): Promise<Enrollment> {
  const { db, clock } = context;
  const tracks = parseTracks(upload);
  // The lookup may wait for Discogs, so it comes before the transaction and its lock.
  const resolvedAlbum = await resolveAlbum(context, {
    albumId: upload.pressingId,
    ownerId: await findOwnerId(db, caller.installHash),
    priority: 'playing',
  });
  const album = await buildAlbum(context, resolvedAlbum);
  const pressingId = album.sourceId === null ? album.id : `release-${album.sourceId}`;

  return db.transaction().execute(async (trx) => {
    const ownerId = await lockOwnerId(trx, caller.installHash);
    let [enrollment] = await findEnrollments(trx, ownerId, { pressingId });
    if (!enrollment) {
      // The uploaded positions count the pressing's tracks, which an import can order differently.
      if (resolvedAlbum.discogsError) throw resolvedAlbum.discogsError;
      await requireRoomForAlbum(trx, ownerId);
      enrollment = await insertEnrollment(
        trx,
        ownerId,
        describePressing(album, pressingId),
        clock.now(),
      );
    }
    // In the transaction, so that the app's retries of a failed upload use no allowance.
    await consumeAddressAllowance({ ...context, db: trx }, caller, sumDurations(tracks));
    await replaceTracks(context, trx, { ownerId, enrollment }, tracks);
    const [summary] = await listEnrollmentSummaries(trx, ownerId, enrollment.id);
    return summary;
  });
}

export async function deleteEnrollment(
  { db }: Context,
  installHash: string,
  id: string,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const ownerId = await lockOwnerId(trx, installHash);
    const [enrollment] = await findEnrollments(trx, ownerId, { id });
    // The error also rolls back a sync group that the lock created.
    if (!enrollment)
      throw new HttpError(404, 'enrollment_not_found', `No enrollment has the id ${id}.`);
    await removeEnrollment(trx, enrollment);
  });
}
