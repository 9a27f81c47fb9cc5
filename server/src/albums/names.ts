import { normalizeText } from '../text.ts';
import type { DiscogsArtist } from '../upstream/discogs-schemas.ts';

/** Removes Discogs' numeric suffix ("Boris (3)") and restores a trailing article ("Who, The"). */
export function cleanName(name: string): string {
  return name
    .replace(/ \([1-9]\d{0,2}\)$/, '')
    .replace(/^(.+), The$/, 'The $1')
    .trim();
}

/** Joins `artists` with each one's `join` word. The last artist's `join` is stray and ignored. */
export function formatArtists(artists: DiscogsArtist[]): string {
  return artists
    .map((artist, index) => {
      const name = cleanName(artist.name);
      if (index === artists.length - 1) return name;
      return artist.join === '' || artist.join === ',' ? `${name}, ` : `${name} ${artist.join} `;
    })
    .join('');
}

/** Splits a search hit's "Artist - Title". Discogs marks a name variation with an asterisk. */
export function splitSearchTitle(searchTitle: string): { artist: string; title: string } {
  const [artist = '', ...titleParts] = searchTitle.split(' - ');
  if (titleParts.length === 0) return { artist: '', title: searchTitle };
  return {
    artist: cleanName(artist.replace(/(?: \([1-9]\d{0,2}\)|(?<=\S)\*)(?=[ ,]|$)/g, '')),
    title: titleParts.join(' - '),
  };
}

export function normalizeArtist(artist: string): string {
  const name = normalizeText(cleanName(artist)).replace(/^the /, '');
  return name === 'various artists' ? 'various' : name;
}

export function isVariousArtists(artist: string): boolean {
  return normalizeArtist(artist) === 'various';
}
