/** Values that are valid JSON and that some parser, column type or index rejects. */
export const BAD_VALUES: unknown[] = [
  null,
  [],
  {},
  '',
  'a\0b',
  'a\ud800',
  '%_\\',
  'ﷺ'.repeat(60),
  'x'.repeat(3000),
  'AAAA',
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '2026-02-30T25:00:00Z',
  'release-9999999999',
  'master-2147483648',
  `${'-'.repeat(36)}.9999999999`,
];

interface Mutation {
  path: string[];
  value: unknown;
  /** A copy of the original with `value` at `path`. */
  result: unknown;
}

/** Lists every way to replace one field of `original`, at any depth, with one of `values`. */
export function listMutations(original: unknown, values: unknown[]): Mutation[] {
  if (typeof original !== 'object' || original === null) return [];
  return Object.entries(original).flatMap(([key, field]) => {
    const replacements = values.map((value) => ({ path: [], value, result: value }));
    return [...replacements, ...listMutations(field, values)].map(({ path, value, result }) => ({
      path: [key, ...path],
      value,
      result: Object.assign(structuredClone(original), { [key]: result }),
    }));
  });
}
