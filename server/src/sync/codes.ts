import { createHash, randomInt } from 'node:crypto';
import type { CodeKind } from './tables.ts';

/** Crockford's base 32, which leaves out the letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;

/** 40 bits for a link code and 120 bits for a recovery code. */
const CODE_LENGTHS: Record<CodeKind, number> = { link: 8, recovery: 24 };

export function generateCode(kind: CodeKind): string {
  const generateGroup = (): string =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: CODE_LENGTHS[kind] / GROUP_LENGTH }, generateGroup).join('-');
}

function normalizeCode(code: string): string {
  return code.toUpperCase().replaceAll(/[\s-]/g, '').replaceAll('O', '0').replaceAll(/[IL]/g, '1');
}

export function hasLinkCodeLength(code: string): boolean {
  return normalizeCode(code).length === CODE_LENGTHS.link;
}

export function hashCode(code: string): string {
  return createHash('sha256').update(normalizeCode(code)).digest('hex');
}
