import { sql } from 'kysely';
import { getArtworkPath } from '../artwork/repository.ts';
import type { Database } from '../db/database.ts';
import type { Enrollment } from './schemas.ts';

/** Both arrays have one item for each track, in order of position. */
function countTracksBySide(sideLabels: string[], isLearned: boolean[]): Enrollment['sides'] {
  const sides = new Map<string, Enrollment['sides'][number]>();
  sideLabels.forEach((label, index) => {
    const side = sides.get(label) ?? { label, trackCount: 0, learnedTrackCount: 0 };
    side.trackCount += 1;
    if (isLearned[index]) side.learnedTrackCount += 1;
    sides.set(label, side);
  });
  return [...sides.values()];
}

/** Lists an owner's enrollments, the most recently changed first, or only the one with `id`. */
export async function listEnrollmentSummaries(
  db: Database,
  ownerId: string,
  id?: string,
): Promise<Enrollment[]> {
  // The arrays are selected as JSON, which the driver parses several times faster.
  let query = db
    .selectFrom('enrollments')
    .innerJoin('catalog_albums as album', 'album.id', 'enrollments.album_id')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('catalog_tracks')
        .select([
          sql<boolean[]>`json_agg(recording_id is not null order by position)`.as('isLearned'),
          sql<number>`coalesce(sum(duration_ms) filter (where recording_id is not null), 0)::float8`.as(
            'learnedDurationMs',
          ),
        ])
        .whereRef('catalog_tracks.album_id', '=', 'album.id')
        .as('tracks'),
    )
    .select([
      'album.id',
      'pressing_id as pressingId',
      'title',
      'artist',
      'year',
      'artwork_id as artworkId',
      sql<string[]>`to_json(side_labels)`.as('sideLabels'),
      'isLearned',
      'learnedDurationMs',
      'updated_at as updatedAt',
    ])
    .where('owner_id', '=', ownerId);
  if (id) query = query.where('album.id', '=', id);

  const rows = await query.orderBy('updated_at', 'desc').orderBy('album.id').execute();
  return rows.map(({ artworkId, sideLabels, isLearned, updatedAt, ...album }) => ({
    ...album,
    thumbnailUrl: getArtworkPath(artworkId, 'thumbnail'),
    sides: countTracksBySide(sideLabels, isLearned),
    updatedAt: updatedAt.toISOString(),
  }));
}
