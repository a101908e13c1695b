import { z } from 'zod';
import { idSchema, instantSchema } from './field-schemas.js';

const CURSOR_SEPARATOR = '_';

/** The sort key of the last row of a page. Lists are ordered by (instant, id), descending. */
export interface Cursor {
  instant: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .transform((text) => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([timestamp, id]): Cursor => ({ instant: new Date(timestamp), id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item>(
  id: string,
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** Builds a page from up to limit + 1 items; the extra item shows that another page exists. */
export function toPage<Item extends { id: string }>(
  items: Item[],
  limit: number,
  getTimestamp: (item: Item) => string,
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  return {
    items: items.slice(0, limit),
    nextCursor: lastItem ? `${getTimestamp(lastItem)}${CURSOR_SEPARATOR}${lastItem.id}` : null,
  };
}
