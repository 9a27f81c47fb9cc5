import { MAX_TIMELINE_FRAME_COUNT } from '../matching/postings.ts';
import type { Segment } from './segments.ts';

/** A segment stays as it is while it is this many times larger than all smaller ones together. */
const SIZE_RATIO = 8;
/** A segment is rewritten when more than this share of its frames belongs to deleted recordings. */
const MAX_REMOVED_RATIO = 0.1;

type SegmentSize = Pick<Segment, 'frame_count' | 'removed_frame_count'>;

/** Returns the segments of one owner that should become one, or none when the index is compact. */
export function selectSegmentsToMerge<Source extends SegmentSize>(segments: Source[]): Source[] {
  const ascending = segments.toSorted((a, b) => a.frame_count - b.frame_count);
  let selectedCount = 0;
  let smallerFrameCount = 0;
  for (const [index, segment] of ascending.entries()) {
    if (smallerFrameCount + segment.frame_count > MAX_TIMELINE_FRAME_COUNT) break;
    if (index > 0 && segment.frame_count <= SIZE_RATIO * smallerFrameCount)
      selectedCount = index + 1;
    smallerFrameCount += segment.frame_count;
  }
  if (selectedCount > 0) return ascending.slice(0, selectedCount);

  const sparseSegment = ascending.find(
    (segment) => segment.removed_frame_count > MAX_REMOVED_RATIO * segment.frame_count,
  );
  return sparseSegment ? [sparseSegment] : [];
}
