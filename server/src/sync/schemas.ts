import { z } from 'zod';

export const MAX_RECORDS_PER_PAGE = 1000;

const textSchema = z.string().max(300);
const timeSchema = z.iso.datetime();
const modeSchema = z.enum(['vinyl', 'cd', 'radio', 'playlist']);
const sensitivitySchema = z.number().min(0).max(2);

const playRecordSchema = z
  .object({
    kind: z.literal('play'),
    key: z.guid(),
    updatedAt: timeSchema,
    value: z
      .object({
        playedAt: timeSchema,
        trackTitle: textSchema,
        artist: textSchema,
        albumId: textSchema,
        sourceId: z.int().nullable(),
        albumTitle: textSchema,
        artUrl: textSchema.nullable(),
        mode: modeSchema,
      })
      .nullable()
      .meta({ description: 'Null for a deleted play. A deletion is final.' }),
  })
  .meta({ id: 'PlayRecord' });

const recordUseRecordSchema = z
  .object({
    kind: z.literal('recordUse'),
    // The driver replaces an unpaired surrogate, so two such keys would become one row.
    key: textSchema
      .min(1)
      .refine((key) => !/[\p{Cc}\p{Cs}]/u.test(key), 'must be printable text')
      .meta({ description: '`<month>/<albumId>`' }),
    updatedAt: timeSchema,
    value: z.object({
      albumId: textSchema,
      month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
      firstUsedAt: timeSchema,
      deleted: z.boolean(),
    }),
  })
  .meta({ id: 'RecordUseRecord' });

const settingBaseSchema = z.object({ kind: z.literal('setting'), updatedAt: timeSchema });

// micOn, syncOn and useLoops are absent on purpose: no device may set them for another.
const settingRecordSchema = z.discriminatedUnion('key', [
  settingBaseSchema.extend({ key: z.literal('mode'), value: modeSchema }),
  settingBaseSchema.extend({ key: z.literal('visualStyle'), value: z.string().max(40) }),
  settingBaseSchema.extend({
    key: z.literal('sens'),
    value: z.object({ bass: sensitivitySchema, mid: sensitivitySchema, treble: sensitivitySchema }),
  }),
  settingBaseSchema.extend({ key: z.literal('firstLaunchAt'), value: timeSchema }),
]);

export const syncRecordSchema = z
  .discriminatedUnion('kind', [playRecordSchema, recordUseRecordSchema, settingRecordSchema])
  .meta({ id: 'SyncRecord' });

export const pushRequestSchema = z.object({
  sentAt: timeSchema.optional().meta({
    description: "The device's time at upload. The server shifts each updatedAt by its error.",
  }),
  records: z.array(syncRecordSchema).max(MAX_RECORDS_PER_PAGE),
});

export const pushResultSchema = z
  .object({
    superseded: z.array(syncRecordSchema).meta({
      description: 'The stored records that won against uploaded ones.',
    }),
  })
  .meta({ id: 'SyncPushResult' });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^([0-9a-f-]{36}\.\d{1,10})?$/, 'must be a cursor that GET /sync returned')
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_RECORDS_PER_PAGE).default(MAX_RECORDS_PER_PAGE),
});

export const pageSchema = z
  .object({
    records: z.array(syncRecordSchema),
    cursor: z.string().nullable().meta({ description: 'Null while the install has no group.' }),
    hasMore: z.boolean(),
    isFullSync: z.boolean().meta({
      description:
        'True when `since` was missing or is not valid for this group. The page is then the ' +
        "group's first, and the device should upload all that it has.",
    }),
  })
  .meta({ id: 'SyncPage' });

const platformSchema = z.enum(['ios', 'android', 'desktop']);

export const deviceProfileSchema = z
  .object({ name: z.string().trim().min(1).max(60), platform: platformSchema })
  .meta({ id: 'DeviceProfile' });

export const redeemRequestSchema = z.object({
  code: z.string().max(64),
  device: deviceProfileSchema,
});

export const deviceListSchema = z
  .object({
    devices: z.array(
      z.object({
        id: z.uuid(),
        name: z.string().nullable(),
        platform: platformSchema.nullable(),
        lastSeenAt: timeSchema.nullable(),
        isCurrent: z.boolean(),
      }),
    ),
    recoveryCodeCreatedAt: timeSchema.nullable(),
  })
  .meta({ id: 'DeviceList' });

export const linkCodeSchema = z
  .object({ code: z.string(), expiresInSeconds: z.int() })
  .meta({ id: 'LinkCode' });

export const recoveryCodeSchema = z.object({ code: z.string() }).meta({ id: 'RecoveryCode' });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type SyncPage = z.infer<typeof pageSchema>;
export type DeviceProfile = z.infer<typeof deviceProfileSchema>;
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;
export type DeviceList = z.infer<typeof deviceListSchema>;
export type LinkCode = z.infer<typeof linkCodeSchema>;
