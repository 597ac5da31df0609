import { z } from 'zod';
import { idSchema } from './values.js';

export const changeFeedQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
});

/** @param {{ name: string, schema: z.ZodType }[]} resources The resources in the feed. */
export function createChangeFeedSchema(resources) {
  const changeSchemas = resources.map(({ name, schema }) =>
    z.object({
      resource: z.literal(name),
      id: idSchema,
      deleted: z.boolean(),
      data: z.union([schema, z.null()]),
    }),
  );
  return z.object({
    items: z.array(z.union(changeSchemas)),
    revision: z.int(),
    hasMore: z.boolean(),
  });
}
