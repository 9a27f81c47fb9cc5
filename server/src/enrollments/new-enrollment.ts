import { parseDiscogsId } from '../albums/resolve-album.ts';
import type { Album } from '../albums/schemas.ts';
import { getSideLabel } from '../albums/tracklist/position.ts';
import { getArtworkIdFromPath } from '../artwork/repository.ts';
import type { NewEnrollment } from './repository.ts';
import type { TypedAlbum } from './schemas.ts';

/** The catalog's value for a duration that is not known. */
const UNKNOWN_DURATION_MS = 0;

/** Printed durations are not copied, because the catalog's durations count as measured. */
export function describePressing(album: Album, pressingId: string): NewEnrollment {
  const { title, artist, year, label, catalogNo } = album;
  const tracks = album.sides.flatMap((side) =>
    side.tracks.map((track) => ({
      ...track,
      sideLabel: side.label,
      durationMs: UNKNOWN_DURATION_MS,
    })),
  );
  return {
    pressingId,
    album: {
      title,
      artist,
      year,
      label,
      catalogNo,
      discogsReleaseId: album.sourceId,
      discogsMasterId: parseDiscogsId(album.id, 'master'),
      artworkId: getArtworkIdFromPath(album.artUrl),
    },
    tracks: tracks.toSorted((first, second) => first.position - second.position),
  };
}

export function describeTypedAlbum({ sides, ...album }: TypedAlbum): NewEnrollment {
  const tracks = sides.flatMap((side, sideIndex) => {
    const sideLabel = getSideLabel(sideIndex);
    return side.tracks.map(({ title, durationMs }, trackIndex) => ({
      sideLabel,
      positionLabel: `${sideLabel}${trackIndex + 1}`,
      title,
      artist: album.artist,
      durationMs: durationMs ?? UNKNOWN_DURATION_MS,
    }));
  });
  return {
    pressingId: null,
    album,
    tracks: tracks.map((track, index) => ({ ...track, position: index + 1 })),
  };
}
