import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { getCaller } from './caller.ts';
import { listDevices, registerDevice, unlinkDevice } from './device-service.ts';
import type { SyncContext } from './limits.ts';
import { createLinkCode, createRecoveryCode, redeemCode } from './link-service.ts';
import {
  deviceListSchema,
  deviceProfileSchema,
  linkCodeSchema,
  recoveryCodeSchema,
  redeemRequestSchema,
} from './schemas.ts';

export const UNLINKED_ERROR = { 401: 'The install was unlinked, or its group was deleted.' };

export function createDeviceRoutes(context: SyncContext): Route[] {
  return [
    defineRoute({
      method: 'put',
      path: '/sync/devices/current',
      operationId: 'registerDevice',
      summary: 'Name this install and allow it to sync, also after it was unlinked',
      body: deviceProfileSchema,
      handle: (input) => registerDevice(context, getCaller(input), input.body),
    }),
    defineRoute({
      method: 'get',
      path: '/sync/devices',
      operationId: 'listDevices',
      summary: "List the devices of this install's group",
      response: deviceListSchema,
      errors: UNLINKED_ERROR,
      handle: (input) => listDevices(context, getCaller(input)),
    }),
    defineRoute({
      method: 'delete',
      path: '/sync/devices/{id}',
      operationId: 'unlinkDevice',
      summary: 'Unlink a device. The group keeps its records and enrollments',
      params: z.object({ id: z.uuid() }),
      errors: {
        ...UNLINKED_ERROR,
        404: 'The group has no such device.',
        409: "The device is the group's only one.",
      },
      handle: (input) => unlinkDevice(context, getCaller(input), input.params.id),
    }),
    defineRoute({
      method: 'post',
      path: '/sync/link-codes',
      operationId: 'createLinkCode',
      summary: "Create a short-lived, single-use code that replaces the group's previous one",
      status: 201,
      response: linkCodeSchema,
      errors: UNLINKED_ERROR,
      handle: (input) => createLinkCode(context, getCaller(input)),
    }),
    defineRoute({
      method: 'post',
      path: '/sync/recovery-codes',
      operationId: 'createRecoveryCode',
      summary: "Create a permanent code that replaces the group's previous ones",
      status: 201,
      response: recoveryCodeSchema,
      errors: UNLINKED_ERROR,
      handle: async (input) => ({ code: await createRecoveryCode(context, getCaller(input)) }),
    }),
    defineRoute({
      method: 'post',
      path: '/sync/redemptions',
      operationId: 'redeemCode',
      summary: "Merge this install's group with the group of a link code or a recovery code",
      body: redeemRequestSchema,
      errors: {
        404: 'The code is unknown, expired or used.',
        409: "The link code belongs to this install's own group.",
      },
      handle: (input) => redeemCode(context, getCaller(input), input.body),
    }),
  ];
}
