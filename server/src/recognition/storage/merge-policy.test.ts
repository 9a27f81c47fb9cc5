import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_TIMELINE_FRAME_COUNT } from '../matching/postings.ts';
import { selectSegmentsToMerge } from './merge-policy.ts';

const createSegment = (frameCount: number, removedFrameCount = 0) => ({
  frame_count: frameCount,
  removed_frame_count: removedFrameCount,
});

it('merges small segments and leaves a much larger one', () => {
  const small = [createSegment(100), createSegment(120)];
  expect(selectSegmentsToMerge([createSegment(100_000), ...small])).toEqual(small);
});

it('rewrites a segment of which much was deleted', () => {
  expect(selectSegmentsToMerge([createSegment(1000, 200)])).toHaveLength(1);
});

it('keeps a segment of which little was deleted', () => {
  expect(selectSegmentsToMerge([createSegment(1000, 50)])).toEqual([]);
});

it('never exceeds the length of a timeline', () => {
  const segment = createSegment(0.6 * MAX_TIMELINE_FRAME_COUNT);
  expect(selectSegmentsToMerge([segment, segment])).toEqual([]);
});

it('keeps at most five segments for any sequence of tracks', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1000, max: 40_000 }), { maxLength: 500, size: 'max' }),
      (frameCounts) => {
        let segments: ReturnType<typeof createSegment>[] = [];
        for (const frameCount of frameCounts) {
          segments.push(createSegment(frameCount));
          const sources = selectSegmentsToMerge(segments);
          const merged = createSegment(
            sources.reduce((sum, source) => sum + source.frame_count, 0),
          );
          if (sources.length > 0)
            segments = [merged, ...segments.filter((segment) => !sources.includes(segment))];
          expect(segments.length).toBeLessThanOrEqual(5);
        }
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
