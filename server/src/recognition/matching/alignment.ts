import type { Peak } from '../../fingerprint.ts';
import { BAND_CENTS, getPeaksNear, type PreparedQuery, type QueryPeak } from './prepared-query.ts';
import { convertPitchShiftToSpeedRatio } from './speed.ts';
import type { Placement } from './voting.ts';

export const TIME_TOLERANCE_FRAMES = 1.4;
/** Each refinement step looks at the pairs within this multiple of the final tolerances. */
const TOLERANCE_SCALES = [2.5, 1.5, 1];

export interface PeakPair {
  reference: Peak;
  query: QueryPeak;
}

export interface Alignment extends Placement {
  /** The reference's peaks that lie within the query. */
  coveredPeaks: Peak[];
  /** The covered peaks that the query holds too. */
  pairs: PeakPair[];
}

/** Returns the function that maps a reference time to the query's time under `placement`. */
export function createTimeMapping(
  query: PreparedQuery,
  { centerPosition, pitchShift }: Placement,
): (referenceTime: number) => number {
  const speedRatio = convertPitchShiftToSpeedRatio(pitchShift);
  return (referenceTime) => (referenceTime - centerPosition) / speedRatio + query.frameCount / 2;
}

function listNearbyPairs(
  query: PreparedQuery,
  referencePeaks: Peak[],
  placement: Placement,
): PeakPair[] {
  const toQueryTime = createTimeMapping(query, placement);
  const timeTolerance = TOLERANCE_SCALES[0] * TIME_TOLERANCE_FRAMES;
  const pairs: PeakPair[] = [];
  for (const reference of referencePeaks) {
    const time = toQueryTime(reference.time);
    const pitch = reference.pitch + placement.pitchShift;
    for (const peak of getPeaksNear(query, pitch)) {
      // The peaks of a band are in order of frame.
      if (peak.time > time + timeTolerance + 1) break;
      if (peak.time < time - timeTolerance || Math.abs(peak.pitch - pitch) > BAND_CENTS) continue;
      pairs.push({ reference, query: peak });
    }
  }
  return pairs;
}

function selectMatchingPairs(
  query: PreparedQuery,
  pairs: PeakPair[],
  placement: Placement,
  toleranceScale: number,
): PeakPair[] {
  const toQueryTime = createTimeMapping(query, placement);
  return pairs.filter(
    (pair) =>
      Math.abs(toQueryTime(pair.reference.time) - pair.query.time) <
        toleranceScale * TIME_TOLERANCE_FRAMES &&
      Math.abs(pair.reference.pitch + placement.pitchShift - pair.query.pitch) <
        toleranceScale * pair.query.pitchTolerance,
  );
}

/** Returns the placement that fits `pairs` best. Pairs count more when their pitch is precise and rare. */
function fitPlacement(query: PreparedQuery, pairs: PeakPair[]): Placement {
  let weightSum = 0;
  let pitchShiftSum = 0;
  let referenceTimeSum = 0;
  let queryTimeSum = 0;
  for (const pair of pairs) {
    const weight = pair.query.voteWeight / pair.query.pitchTolerance;
    weightSum += weight;
    pitchShiftSum += weight * (pair.query.pitch - pair.reference.pitch);
    referenceTimeSum += weight * pair.reference.time;
    queryTimeSum += weight * (pair.query.time - query.frameCount / 2);
  }
  const pitchShift = pitchShiftSum / weightSum;
  return {
    pitchShift,
    centerPosition:
      (referenceTimeSum - convertPitchShiftToSpeedRatio(pitchShift) * queryTimeSum) / weightSum,
  };
}

/** Refines a rough placement of `query` on a recording, and pairs their peaks. */
export function alignQuery(
  query: PreparedQuery,
  referencePeaks: Peak[],
  roughPlacement: Placement,
): Alignment {
  const toQueryTime = createTimeMapping(query, roughPlacement);
  const coveredPeaks = referencePeaks.filter(
    ({ time }) => toQueryTime(time) >= query.startTime && toQueryTime(time) <= query.endTime,
  );
  const nearbyPairs = listNearbyPairs(query, coveredPeaks, roughPlacement);

  let placement = roughPlacement;
  for (const toleranceScale of TOLERANCE_SCALES) {
    const pairs = selectMatchingPairs(query, nearbyPairs, placement, toleranceScale);
    if (pairs.length > 0) placement = fitPlacement(query, pairs);
  }
  const { centerPosition, pitchShift } = placement;
  return {
    centerPosition,
    pitchShift,
    coveredPeaks,
    pairs: selectMatchingPairs(query, nearbyPairs, placement, 1),
  };
}
