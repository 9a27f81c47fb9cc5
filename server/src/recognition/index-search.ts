import { setImmediate } from 'node:timers/promises';
import type { Database } from '../db/database.ts';
import { alignQuery } from './matching/alignment.ts';
import { collectHits, sortProbes } from './matching/posting-hits.ts';
import type { PreparedQuery } from './matching/prepared-query.ts';
import { createProbes, type ProbeLimits } from './matching/probes.ts';
import {
  isCertain,
  selectBestMatches,
  verifyAlignments,
  type RecordingAlignment,
  type VerifiedMatch,
} from './matching/verification.ts';
import { findCandidates, selectBestCandidates, type Candidate } from './matching/voting.ts';
import { decodeChunks } from './storage/chunks.ts';
import { findVisibleSegments, readExcerpts, readPostings } from './storage/lookup.ts';
import type { Segment } from './storage/segments.ts';

/** The limits of one pass over the index. They bound the cost of any query, crafted or not. */
interface SearchPass extends ProbeLimits {
  maxPostingCount: number;
  /** Verified in a small index. A large one ranks more chance clusters above the true one, and gets more. */
  candidateCount: number;
}

const QUICK_PASS: SearchPass = {
  peaksPerBlock: 24,
  targetCount: 6,
  probeCount: 1000,
  maxPostingCount: 80_000,
  candidateCount: 10,
};
export const FULL_PASS: SearchPass = {
  peaksPerBlock: 80,
  targetCount: 9,
  probeCount: 8000,
  maxPostingCount: 500_000,
  candidateCount: 40,
};
/** About 180 hours. */
const FRAMES_PER_CANDIDATE_SCALE = 20_000_000;
const MAX_CANDIDATE_SCALE = 4;
/** The share of `maxPostingCount` that a small segment may use beside a large one. */
const MIN_SEGMENT_SHARE = 0.15;
/** Covers a speed error and the refinement of a placement. */
const EXCERPT_LENGTH_RATIO = 1.06;

interface SegmentCandidate extends Candidate {
  segmentId: number;
  isEnrolled: boolean;
}

function sumFrameCounts(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.frame_count, 0);
}

async function findSegmentCandidates(
  db: Database,
  segments: Segment[],
  query: PreparedQuery,
  pass: SearchPass,
): Promise<SegmentCandidate[]> {
  const probes = sortProbes(createProbes(query.peaks, pass));
  const candidateCount = Math.round(
    pass.candidateCount *
      Math.min(MAX_CANDIDATE_SCALE, 1 + sumFrameCounts(segments) / FRAMES_PER_CANDIDATE_SCALE),
  );
  const candidates: SegmentCandidate[] = [];
  // The public segments and the owner's have a budget each, so that neither crowds out the other.
  for (const segment of segments) {
    const ownerFrameCount = sumFrameCounts(
      segments.filter((other) => other.owner_id === segment.owner_id),
    );
    const share = Math.max(MIN_SEGMENT_SHARE, segment.frame_count / (ownerFrameCount || 1));
    const postings = await readPostings(
      db,
      segment,
      probes.keys,
      Math.round(share * pass.maxPostingCount),
    );
    const hits = collectHits(probes, postings, segment.frame_count);
    await setImmediate();
    for (const candidate of findCandidates(query, hits, candidateCount))
      candidates.push({
        ...candidate,
        segmentId: segment.id,
        isEnrolled: segment.owner_id !== null,
      });
  }
  return selectBestCandidates(candidates, candidateCount);
}

/** Runs one pass over `segments`, and aligns `query` with its best candidates. */
export async function findAlignments(
  db: Database,
  segments: Segment[],
  query: PreparedQuery,
  pass: SearchPass,
): Promise<RecordingAlignment[]> {
  const candidates = await findSegmentCandidates(db, segments, query, pass);
  const radius = (EXCERPT_LENGTH_RATIO * query.frameCount) / 2;
  const excerpts = await readExcerpts(
    db,
    candidates.map(({ segmentId, hitPosition, centerPosition }) => ({
      segmentId,
      position: hitPosition,
      startPosition: centerPosition - radius,
      endPosition: centerPosition + radius,
    })),
  );
  return candidates.flatMap(({ centerPosition, pitchShift, isEnrolled }, index) => {
    const excerpt = excerpts[index];
    if (!excerpt) return [];
    const placement = { centerPosition: centerPosition - excerpt.startPosition, pitchShift };
    const alignment = alignQuery(query, decodeChunks(excerpt.chunks), placement);
    return { ...alignment, recordingId: excerpt.recordingId, isEnrolled };
  });
}

/** Returns the recordings, public or of `ownerId`, that match `query` about equally well, the best first. */
export function searchIndex(
  db: Database,
  query: PreparedQuery,
  ownerId: string | null,
): Promise<VerifiedMatch[]> {
  // One snapshot, because a merge moves recordings to another segment.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const segments = await findVisibleSegments(trx, ownerId);
      const verified: VerifiedMatch[] = [];
      for (const pass of [QUICK_PASS, FULL_PASS]) {
        const alignments = await findAlignments(trx, segments, query, pass);
        verified.push(...verifyAlignments(query, alignments));
        if (verified.some(isCertain)) break;
      }
      return selectBestMatches(verified);
    });
}
