import { z } from 'zod';
import { optionalText } from './fields';

export const pageLimits = { usual: 50, most: 200, cursor: 2000 };

export const pageQuery = z.object({
  cursor: optionalText('Cursor', pageLimits.cursor).optional(),
  limit: z.coerce.number<number>().int().min(1).max(pageLimits.most).default(pageLimits.usual),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
