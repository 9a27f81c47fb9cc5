import { getAlbum } from '../albums/service.ts';
import { sumDurations } from '../albums/tracklist/duration.ts';
import { getArtworkPath } from '../artwork/repository.ts';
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
  getRecordingIds,
  insertEnrollment,
  listEnrollments,
  removeEnrollment,
  setUpdatedAt,
  updateTrack,
  type StoredEnrollment,
  type StoredTrack,
} from './repository.ts';
import type { Enrollment, EnrollmentList, SideUpload, TypedAlbum } from './schemas.ts';

const isLearned = (track: StoredTrack): boolean => track.recordingId !== null;

function formatEnrollment(enrollment: StoredEnrollment): Enrollment {
  const { id, pressingId, title, artist, year, sideLabels, tracks } = enrollment;
  return {
    id,
    pressingId,
    title,
    artist,
    year,
    thumbnailUrl: getArtworkPath(enrollment.artworkId, 'thumbnail'),
    sides: [...new Set(sideLabels)].map((label) => {
      const sideTracks = tracks.filter((_, index) => sideLabels[index] === label);
      const learnedTrackCount = sideTracks.filter(isLearned).length;
      return { label, trackCount: sideTracks.length, learnedTrackCount };
    }),
    learnedDurationMs: sumDurations(tracks.filter(isLearned)),
    updatedAt: enrollment.updatedAt.toISOString(),
  };
}

export async function getEnrollmentList(
  { db, config }: Context,
  installHash: string,
): Promise<EnrollmentList> {
  const ownerId = await findOwnerId(db, installHash);
  const enrollments = (ownerId ? await listEnrollments(db, ownerId) : []).map(formatEnrollment);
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
    return formatEnrollment(await insertEnrollment(trx, ownerId, describeTypedAlbum(album), now));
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
    .filter(isLearned);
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
  const album = await getAlbum(context, {
    albumId: upload.pressingId,
    ownerId: await findOwnerId(db, caller.installHash),
    priority: 'playing',
  });
  const pressingId = album.sourceId === null ? album.id : `release-${album.sourceId}`;
  await consumeAddressAllowance(context, caller, sumDurations(tracks));

  return db.transaction().execute(async (trx) => {
    const ownerId = await lockOwnerId(trx, caller.installHash);
    let [enrollment] = await listEnrollments(trx, ownerId, { pressingId });
    if (!enrollment) {
      await requireRoomForAlbum(trx, ownerId);
      enrollment = await insertEnrollment(
        trx,
        ownerId,
        describePressing(album, pressingId),
        clock.now(),
      );
    }
    await replaceTracks(context, trx, { ownerId, enrollment }, tracks);
    const [savedEnrollment] = await listEnrollments(trx, ownerId, { id: enrollment.id });
    return formatEnrollment(savedEnrollment);
  });
}

export async function deleteEnrollment(
  { db }: Context,
  installHash: string,
  id: string,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const ownerId = await lockOwnerId(trx, installHash);
    const [enrollment] = await listEnrollments(trx, ownerId, { id });
    // The error also rolls back a sync group that the lock created.
    if (!enrollment)
      throw new HttpError(404, 'enrollment_not_found', `No enrollment has the id ${id}.`);
    await removeEnrollment(trx, enrollment);
  });
}
