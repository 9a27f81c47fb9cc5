import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createSampleFingerprint, getReference } from '../../../test/recognition/music.ts';
import { createTestContext } from '../../../test/test-server.ts';
import type { Context } from '../../context.ts';
import { decodeQuery, encodeReference, FingerprintFormatError } from '../../fingerprint.ts';
import { searchAlbumOpenings } from '../album-search.ts';
import { searchIndex } from '../index-search.ts';
import { prepareQuery } from '../matching/prepared-query.ts';
import { compactIndex } from './compaction.ts';
import { readPostings } from './lookup.ts';
import { addRecording, removeRecordings, transferRecordings } from './recordings.ts';
import { createSegment, insertPostings } from './segments.ts';

let context: Context;

beforeEach(async () => {
  context = await createTestContext();
});
afterEach(() => context.lifecycle.shutdown());

async function addTunes(seeds: number[], ownerId: string | null = null) {
  const ids: number[] = [];
  for (const seed of seeds)
    ids.push(await addRecording(context.db, { reference: getReference(seed), ownerId }));
  return ids;
}

const createQuery = (seed: number) => prepareQuery(decodeQuery(createSampleFingerprint(seed)));
const searchTune = (seed: number, ownerId: string | null = null) =>
  searchIndex(context.db, createQuery(seed), ownerId);
const listSegments = () =>
  context.db.selectFrom('index_segments').selectAll().orderBy('id').execute();

describe('addRecording', () => {
  it('makes a recording searchable without compaction', async () => {
    const [, recordingId] = await addTunes([1, 2]);
    expect(await searchTune(2)).toMatchObject([{ recordingId }]);
  });

  it('rejects bytes that are not a reference', async () => {
    await expect(
      addRecording(context.db, { reference: new Uint8Array(9), ownerId: null }),
    ).rejects.toThrow(FingerprintFormatError);
  });

  it('accepts a reference without frames', async () => {
    await addRecording(context.db, {
      reference: encodeReference({ frameCount: 0, peaks: [] }),
      ownerId: null,
    });
    const [recordingId] = await addTunes([1]);
    await compactIndex(context.db);
    expect(await searchTune(1)).toMatchObject([{ recordingId }]);
  });
});

describe('compactIndex', () => {
  it('leaves one segment for each owner', async () => {
    const ownerId = randomUUID();
    await addTunes([1, 2]);
    await addTunes([3, 4], ownerId);
    await compactIndex(context.db);
    expect((await listSegments()).map((segment) => segment.owner_id).sort()).toEqual([
      ownerId,
      null,
    ]);
  });

  it('keeps the recording and position of a match', async () => {
    await addTunes([1, 2, 3, 4]);
    const [{ recordingId, endFrame }] = await searchTune(3);
    await compactIndex(context.db);
    expect(await searchTune(3)).toMatchObject([
      { recordingId, endFrame: expect.closeTo(endFrame, 0) },
    ]);
  });

  it('drops the postings of deleted recordings', async () => {
    const [removedId] = await addTunes([1, 2]);
    const [, keptSegment] = await listSegments();
    await compactIndex(context.db);
    await removeRecordings(context.db, [removedId]);
    await compactIndex(context.db);
    expect(await listSegments()).toMatchObject([{ posting_count: keptSegment.posting_count }]);
  });

  it('rehashes a segment of an earlier hash version', async () => {
    const [recordingId] = await addTunes([1]);
    await context.db.updateTable('index_segments').set({ hash_version: 0 }).execute();
    await context.db.deleteFrom('index_buckets').execute();
    await compactIndex(context.db);
    expect(await searchTune(1)).toMatchObject([{ recordingId }]);
  });

  it('merges once when two processes run it together', async () => {
    await addTunes([1, 2, 3]);
    await Promise.all([compactIndex(context.db), compactIndex(context.db)]);
    expect(await listSegments()).toHaveLength(1);
  });

  it('changes nothing when it is aborted', async () => {
    await addTunes([1, 2]);
    const segments = await listSegments();
    await expect(compactIndex(context.db, AbortSignal.abort())).rejects.toThrow();
    expect(await listSegments()).toEqual(segments);
  });
});

describe('removeRecordings', () => {
  it('stops matching a recording of a merged segment', async () => {
    const [, removedId] = await addTunes([1, 2, 3]);
    await compactIndex(context.db);
    await removeRecordings(context.db, [removedId]);
    expect(await searchTune(2)).toEqual([]);
  });

  it('keeps matching the other recordings of the segment', async () => {
    const [, removedId, recordingId] = await addTunes([1, 2, 3]);
    await compactIndex(context.db);
    await removeRecordings(context.db, [removedId]);
    expect(await searchTune(3)).toMatchObject([{ recordingId }]);
  });

  it('leaves no row once the last recording is deleted', async () => {
    const recordingIds = await addTunes([1, 2], randomUUID());
    await compactIndex(context.db);
    await removeRecordings(context.db, recordingIds);
    for (const table of [
      'index_segments',
      'index_buckets',
      'recordings',
      'recording_chunks',
    ] as const) {
      expect(await context.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });
});

describe('transferRecordings', () => {
  it('moves a match from one owner to the other', async () => {
    const [fromOwnerId, toOwnerId] = [randomUUID(), randomUUID()];
    const [recordingId] = await addTunes([1], fromOwnerId);
    await transferRecordings(context.db, fromOwnerId, toOwnerId);
    expect([await searchTune(1, fromOwnerId), await searchTune(1, toOwnerId)]).toMatchObject([
      [],
      [{ recordingId }],
    ]);
  });
});

describe('searchAlbumOpenings', () => {
  it('matches from the stored peaks alone', async () => {
    const recordingIds = await addTunes([1, 2, 3]);
    await context.db.deleteFrom('index_buckets').execute();
    const recordings = recordingIds.map((recordingId) => ({ recordingId, isEnrolled: false }));
    expect(await searchAlbumOpenings(context.db, createQuery(2), recordings)).toMatchObject([
      { recordingId: recordingIds[1] },
    ]);
  });
});

describe('readPostings', () => {
  it('leaves out the commonest key to stay within maxPostingCount', async () => {
    const segment = await createSegment(context.db, {
      ownerId: null,
      postingCount: 2 ** 30,
      frameCount: 1000,
    });
    const keys = Uint32Array.of(1, 1, 2, 2, 2, 2, 3);
    await insertPostings(context.db, segment, { keys, values: keys });
    const postings = await readPostings(context.db, segment, Uint32Array.of(1, 2, 3), 5);
    expect([...postings.keys].sort()).toEqual([1, 1, 3]);
  });
});
