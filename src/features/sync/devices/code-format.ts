export type CodeKind = 'link' | 'recovery';

const CODE_LENGTHS: Record<CodeKind, number> = { link: 8, recovery: 24 };

/** Returns the code's characters in upper case, without separators. */
export function normalizeCode(input: string): string {
  return input.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

/** Returns a message for input that is not worth one of the server's limited attempts. */
export function validateCode(input: string, kind: CodeKind): string | undefined {
  const { length } = normalizeCode(input);
  // The server takes either kind, so a code typed into the other kind's form still works.
  if (Object.values(CODE_LENGTHS).includes(length)) return undefined;
  return `A ${kind} code has ${CODE_LENGTHS[kind]} letters and digits. You entered ${length}.`;
}
