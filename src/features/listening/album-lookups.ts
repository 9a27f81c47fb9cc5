import type { ListeningDependencies } from './listening-dependencies';
import type { SessionStore } from './session-store';
import type { AlbumLookup, CurrentRecord } from './session/session';

/** Loads the album whenever the session starts a lookup. Returns the unsubscriber. */
export function runAlbumLookups(
  sessionStore: SessionStore,
  albums: ListeningDependencies['albums'],
): () => void {
  let startedLookup: AlbumLookup | null = null;

  async function loadAlbum({ albumId, sourceId }: CurrentRecord): Promise<void> {
    const album = await albums.loadAlbum({ albumId, sourceId }).catch(() => null);
    sessionStore.dispatch(
      album ? { type: 'albumLoaded', albumId, album } : { type: 'albumLookupFailed', albumId },
    );
  }

  return sessionStore.subscribe(({ record }) => {
    if (record?.lookup.phase !== 'loading' || record.lookup === startedLookup) return;
    if (record.isOverLimit) return;
    startedLookup = record.lookup;
    void loadAlbum(record);
  });
}
