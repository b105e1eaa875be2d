import * as z from 'zod';
import { field } from './fields';

export const PAGE_SIZE = 50;

export const pageQuery = z.object({ cursor: field.id.optional() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** For lists that grow without end. Pass `nextCursor` back as `cursor` until it is null. */
export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** For entries that are edited as one record. */
export function revisedListOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; revision: typeof field.revision }> {
  return z.object({ items: z.array(item), revision: field.revision });
}

export const MAX_SEARCH_LENGTH = 200;

/** For a list of people that is whole unless `limit` is given. */
export const peoplePageQuery = {
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(1_000_000)
    .optional()
    .describe('At most this many people, the first by name'),
  search: z.string().max(MAX_SEARCH_LENGTH).optional(),
};
