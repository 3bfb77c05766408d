import { z } from 'zod';
import { optionalText } from './fields';

export const pageLimits = { usual: 50, most: 200, cursor: 2000 };

const badLimit = `The limit must be a whole number from 1 to ${pageLimits.most}`;

export const pageQuery = z.object({
  cursor: optionalText('Cursor', pageLimits.cursor).optional(),
  limit: z.coerce
    .number<number>(badLimit)
    .int(badLimit)
    .min(1, badLimit)
    .max(pageLimits.most, badLimit)
    .default(pageLimits.usual),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
