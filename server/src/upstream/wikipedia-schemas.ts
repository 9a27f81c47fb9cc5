import { z } from 'zod';
import { removeUnstorableCharacters } from './http.ts';

const textSchema = z.string().transform(removeUnstorableCharacters);

const pageSchema = z.object({
  title: textSchema,
  missing: z.boolean().optional(),
  invalid: z.boolean().optional(),
  /** The rank in a search. */
  index: z.number().optional(),
  extract: textSchema.default(''),
  pageprops: z
    .object({
      disambiguation: z.unknown().optional(),
      'wikibase-shortdesc': textSchema.optional(),
    })
    .optional(),
});

const titleMappingSchema = z.object({
  from: textSchema,
  to: textSchema,
  tofragment: textSchema.optional(),
});

const querySchema = z.object({
  normalized: z.array(titleMappingSchema).default([]),
  redirects: z.array(titleMappingSchema).default([]),
  pages: z.array(pageSchema).default([]),
});

export const responseSchema = z.union([
  z.object({ error: z.object({ code: textSchema }) }),
  z.object({ query: querySchema }),
  // A search without hits has no `query`.
  z.object({ batchcomplete: z.literal(true) }).transform(() => ({ query: querySchema.parse({}) })),
]);

export type WikipediaQuery = z.output<typeof querySchema>;
export type WikipediaQueryPage = z.output<typeof pageSchema>;
