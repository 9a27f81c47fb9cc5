// Discogs' wire format, as far as the stand-in serves it.

export interface RawArtist {
  name: string;
  anv?: string;
  join?: string;
  role?: string;
  tracks?: string;
}

export interface RawTrack {
  type_?: 'track' | 'heading' | 'index';
  position: string;
  title: string;
  duration: string;
  artists?: RawArtist[];
  extraartists?: RawArtist[];
  sub_tracks?: RawTrack[];
}

export interface RawRelease {
  id: number;
  master_id?: number;
  title: string;
  artists: RawArtist[];
  year: number;
  country?: string;
  notes?: string;
  labels: { name: string; catno: string }[];
  formats: { name: string; qty: string; descriptions?: string[]; text?: string }[];
  tracklist: RawTrack[];
  extraartists?: RawArtist[];
  companies?: { name: string; entity_type_name: string }[];
  identifiers?: { type: string; value: string; description?: string }[];
}

export interface StandInRelease extends RawRelease {
  /** Draws the release's one image. */
  renderCover?: () => Promise<Buffer>;
  /** Further words that find the release in a search. */
  keywords?: string;
}

export const VINYL_LP = { name: 'Vinyl', qty: '1', descriptions: ['LP', 'Album'] };

export function createTrack(position: string, title: string, duration = ''): RawTrack {
  return { type_: 'track', position, title, duration };
}

export function createHeading(title: string): RawTrack {
  return { type_: 'heading', position: '', title, duration: '' };
}

export function createCredit(name: string, role: string, tracks = ''): RawArtist {
  return { name, role, tracks };
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
