import { HttpError } from '../http/errors.ts';
import type { Caller } from './caller.ts';
import { generateCode, hashCode, hasLinkCodeLength } from './codes.ts';
import { saveDeviceProfile } from './device-service.ts';
import { consumeGuess, refundGuess, type SyncContext } from './limits.ts';
import { ensureGroup, withCallerGroup, withLockedGroups } from './membership.ts';
import { mergeGroups } from './merge-groups.ts';
import { ensureOwnerId } from './owners.ts';
import type { LinkCode, RedeemRequest } from './schemas.ts';
import type { CodeKind } from './tables.ts';

export const LINK_CODE_LIFETIME_SECONDS = 600;

function replaceCode(
  context: SyncContext,
  caller: Caller,
  kind: CodeKind,
  expiresAt: Date | null,
): Promise<string> {
  return withCallerGroup(context, caller, async (trx, groupId) => {
    const code = generateCode(kind);
    await trx
      .deleteFrom('sync_codes')
      .where('group_id', '=', groupId)
      .where('kind', '=', kind)
      .execute();
    await trx
      .insertInto('sync_codes')
      .values({
        code_hash: hashCode(code),
        group_id: groupId,
        kind,
        created_at: context.clock.now(),
        expires_at: expiresAt,
      })
      .execute();
    return code;
  });
}

export async function createLinkCode(context: SyncContext, caller: Caller): Promise<LinkCode> {
  const expiresAt = new Date(context.clock.now().getTime() + LINK_CODE_LIFETIME_SECONDS * 1000);
  const code = await replaceCode(context, caller, 'link', expiresAt);
  return { code, expiresInSeconds: LINK_CODE_LIFETIME_SECONDS };
}

export function createRecoveryCode(context: SyncContext, caller: Caller): Promise<string> {
  return replaceCode(context, caller, 'recovery', null);
}

async function getCodeGroupId({ db, clock }: SyncContext, codeHash: string): Promise<string> {
  const code = await db
    .selectFrom('sync_codes')
    .select('group_id')
    .where('code_hash', '=', codeHash)
    .where((where) => where('expires_at', 'is', null).or('expires_at', '>', clock.now()))
    .executeTakeFirst();
  if (!code) throw new HttpError(404, 'code_not_found', 'The code is unknown, expired or used.');
  return code.group_id;
}

/** Merges the caller's group with the code's group. Spends a link code; keeps a recovery code. */
export async function redeemCode(
  context: SyncContext,
  caller: Caller,
  { code, device }: RedeemRequest,
): Promise<void> {
  const codeHash = hashCode(code);
  const isLinkCode = hasLinkCodeLength(code);
  await consumeGuess(context, caller, isLinkCode);
  // Checked before ensureGroup, so that a wrong guess stores no group.
  await getCodeGroupId(context, codeHash);
  await ensureGroup(context, caller);

  await withLockedGroups(
    context.db,
    async (trx) => [
      await ensureOwnerId(trx, caller.installHash),
      await getCodeGroupId({ ...context, db: trx }, codeHash),
    ],
    async (trx, [callerGroupId, codeGroupId]) => {
      if (callerGroupId !== codeGroupId) {
        await mergeGroups(trx, callerGroupId, codeGroupId);
      } else if (isLinkCode) {
        throw new HttpError(409, 'already_linked', "The code belongs to this install's own group.");
      }
      if (isLinkCode)
        await trx.deleteFrom('sync_codes').where('code_hash', '=', codeHash).execute();
      await saveDeviceProfile({ ...context, db: trx }, caller, device);
    },
  );
  await refundGuess(context.db, caller);
}
