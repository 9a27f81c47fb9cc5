import { createHash } from 'node:crypto';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { HttpError } from './errors.ts';

export const INSTALL_ID_HEADER = 'X-Install-Id';

const installIdSchema = z.guid();

/** The install id is a credential, so only this SHA-256 hex digest may be stored. */
export function hashInstallId(installId: string): string {
  return createHash('sha256').update(installId.toLowerCase()).digest('hex');
}

/** Sets `response.locals.installHash`. A malformed id gives 400: 401 tells the app it was unlinked. */
export const requireInstallId: RequestHandler = (request, response, next) => {
  const { data: installId } = installIdSchema.safeParse(request.get(INSTALL_ID_HEADER));
  if (!installId) {
    throw new HttpError(
      400,
      'invalid_install_id',
      `The ${INSTALL_ID_HEADER} header must be a UUID.`,
    );
  }
  response.locals.installHash = hashInstallId(installId);
  next();
};
