import { randomUUID } from 'node:crypto';
import { createQuery, createReference, TYPED_ALBUM } from '../enrollments/enrollment-client.ts';
import { buildPlay, buildRecordUse, buildSetting, DEVICE_PROFILE } from '../sync/sync-client.ts';

export interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
}

const TIME = '2026-03-01T11:00:00.000Z';

/** A well-formed request for each operation, with every optional field. Album ids name release 10. */
export function createSampleRequests(): Record<string, SampleRequest> {
  const params = { id: 'release-10' };
  const records = [
    buildPlay(),
    buildRecordUse('2026-03/master-1'),
    buildSetting('firstLaunchAt', TIME),
    buildSetting('sens', { bass: 1, mid: 1, treble: 1 }),
  ];
  const fingerprint = createQuery('red');
  const tracks = [{ position: 1, reference: createReference('red') }];

  return {
    getHealth: {},
    recognize: { body: { fingerprint, mode: 'vinyl', currentAlbumId: 'master-1', speedRatio: 1 } },
    searchAlbums: { query: { q: 'harvest', page: 1 } },
    getAlbum: { params },
    listPressings: { params, query: { medium: 'any', page: 1 } },
    getTrackCount: { params },
    getLinerNotes: { params },
    getArtwork: { params: { id: randomUUID(), size: 'full' } },
    pushRecords: { body: { sentAt: TIME, records } },
    pullRecords: { query: { since: `${randomUUID()}.1`, limit: 10 } },
    deleteGroup: {},
    registerDevice: { body: DEVICE_PROFILE },
    listDevices: {},
    unlinkDevice: { params: { id: randomUUID() } },
    createLinkCode: {},
    createRecoveryCode: {},
    redeemCode: { body: { code: 'ABCD-EFGH', device: DEVICE_PROFILE } },
    listEnrollments: {},
    saveEnrollmentSide: { body: { pressingId: 'release-10', tracks } },
    createTypedAlbum: { body: { ...TYPED_ALBUM, sides: TYPED_ALBUM.sides.slice(0, 1) } },
    deleteEnrollment: { params: { id: randomUUID() } },
  };
}
