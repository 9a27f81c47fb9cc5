import type { Generated } from 'kysely';

/** An immutable inverted index over recordings of one owner, laid end to end on one timeline. */
export interface IndexSegmentsTable {
  id: Generated<number>;
  /** Null for the public catalog. */
  owner_id: string | null;
  hash_version: number;
  /** A posting is in bucket `key >> bucket_shift`. */
  bucket_shift: number;
  posting_count: number;
  frame_count: number;
  /** Frames of deleted recordings, whose postings stay until the segment is merged. */
  removed_frame_count: Generated<number>;
}

export interface IndexBucketsTable {
  segment_id: number;
  bucket: number;
  postings: Buffer;
}

export interface RecordingsTable {
  id: Generated<number>;
  /** Null for the public catalog. */
  owner_id: string | null;
  frame_count: number;
  segment_id: number;
  /** The position of the recording's first frame on the segment's timeline. */
  start_position: number;
}

/** A recording's reference in slices of a few seconds, so that verification reads only what it compares. */
export interface RecordingChunksTable {
  recording_id: number;
  start_frame: number;
  reference: Buffer;
}

export interface RecognitionTables {
  index_segments: IndexSegmentsTable;
  index_buckets: IndexBucketsTable;
  recordings: RecordingsTable;
  recording_chunks: RecordingChunksTable;
}
