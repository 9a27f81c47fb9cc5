import type { LinerNotes } from '@/lib/api/api-types';
import { formatCount, joinDetails } from '@/lib/format';

export function describeAlbum({ year, pressing, tracks }: LinerNotes): string {
  return joinDetails([year, pressing?.label, formatCount(tracks.length, 'track')]);
}
