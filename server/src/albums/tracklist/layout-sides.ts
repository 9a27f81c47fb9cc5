import { groupBy } from '../../group-by.ts';
import type { DiscogsFormat } from '../../upstream/discogs-schemas.ts';
import { countRecords, isRecordFormat } from '../formats.ts';
import type { Side } from '../schemas.ts';
import { sumDurations } from './duration.ts';
import type { ListedTrack } from './parse-tracklist.ts';
import { getSideLabel } from './position.ts';

const MINUTE_MS = 60_000;
const TYPICAL_TRACK_MS = 4 * MINUTE_MS;
const MIN_ESTIMATE_MS = MINUTE_MS;

interface TimedTrack extends ListedTrack {
  durationMs: number;
  isDurationEstimated: boolean;
}

function getTypicalSideMs(formats: DiscogsFormat[]): number {
  const record = formats.find((format) => isRecordFormat(format.name));
  const descriptions = record?.descriptions ?? ['LP'];
  if (descriptions.includes('LP') || descriptions.includes('Album')) return 20 * MINUTE_MS;
  if (descriptions.includes('7"') || record?.name === 'Shellac') return 4 * MINUTE_MS;
  return 9 * MINUTE_MS;
}

/** Returns the median duration when at least half of `tracks` are timed. */
function getMedianMs(tracks: ListedTrack[]): number | null {
  const knownMs = tracks.flatMap((track) => track.durationMs ?? []).sort((a, b) => a - b);
  return knownMs.length * 2 >= tracks.length ? knownMs[Math.floor(knownMs.length / 2)] : null;
}

/** Shares what the timed tracks leave of a typical side among the untimed ones. */
function getSideShareMs(sideTracks: ListedTrack[], formats: DiscogsFormat[]): number {
  const untimedCount = sideTracks.filter((track) => track.durationMs === null).length;
  const shareMs = (getTypicalSideMs(formats) - sumDurations(sideTracks)) / untimedCount;
  return Math.max(MIN_ESTIMATE_MS, Math.round(shareMs / 1000) * 1000);
}

function estimateDurations(tracks: ListedTrack[], formats: DiscogsFormat[]): TimedTrack[] {
  const medianMs = getMedianMs(tracks);
  const tracksBySide = groupBy(tracks, (track) => track.sideLabel);
  const estimateMs = ({ durationHintMs, sideLabel }: ListedTrack): number =>
    durationHintMs ||
    medianMs ||
    (sideLabel ? getSideShareMs(tracksBySide.get(sideLabel) ?? [], formats) : TYPICAL_TRACK_MS);
  return tracks.map((track) => ({
    ...track,
    durationMs: track.durationMs ?? estimateMs(track),
    isDurationEstimated: track.durationMs === null,
  }));
}

/** Cuts `tracks` into at most `sideCount` runs, each at the boundary nearest to an equal share. */
function splitEvenly(tracks: TimedTrack[], sideCount: number): TimedTrack[][] {
  if (sideCount <= 1 || tracks.length <= 1) return [tracks];
  const targetMs = sumDurations(tracks) / sideCount;
  let best = { trackCount: 1, errorMs: Infinity };
  let elapsedMs = 0;
  tracks.slice(0, -1).forEach((track, index) => {
    elapsedMs += track.durationMs;
    const errorMs = Math.abs(elapsedMs - targetMs);
    if (errorMs < best.errorMs) best = { trackCount: index + 1, errorMs };
  });
  return [
    tracks.slice(0, best.trackCount),
    ...splitEvenly(tracks.slice(best.trackCount), sideCount - 1),
  ];
}

function splitUnsided(tracks: TimedTrack[], recordCount: number): TimedTrack[][] {
  const discs = [...groupBy(tracks, (track) => track.disc).values()];
  const isInDiscOrder = discs.flat().every((track, index) => track === tracks[index]);
  if (discs.length === 1 || !isInDiscOrder) return splitEvenly(tracks, 2 * (recordCount || 1));
  return discs.flatMap((discTracks) => splitEvenly(discTracks, 2));
}

function createSide(label: string, tracks: TimedTrack[]): Side {
  return {
    label,
    durationMs: sumDurations(tracks),
    tracks: tracks.map((track, index) => ({
      position: track.position,
      positionLabel: track.positionLabel,
      title: track.title,
      artist: track.artist,
      durationMs: track.durationMs,
      isDurationEstimated: track.isDurationEstimated,
      isrc: track.isrc,
      offsetInSideMs: sumDurations(tracks.slice(0, index)),
    })),
  };
}

/** Estimates the missing durations and arranges `tracks` on sides. */
export function layoutSides(tracks: ListedTrack[], formats: DiscogsFormat[]): Side[] {
  if (tracks.length === 0) return [];
  const timedTracks = estimateDurations(tracks, formats);
  if (tracks.every((track) => track.sideLabel !== null)) {
    const sides = groupBy(timedTracks, (track) => track.sideLabel ?? '');
    return [...sides].map(([label, sideTracks]) => createSide(label, sideTracks));
  }
  return splitUnsided(timedTracks, countRecords(formats)).map((sideTracks, sideIndex) =>
    createSide(getSideLabel(sideIndex), sideTracks),
  );
}
