import * as v from 'valibot';

export const PAGE_SIZE = 50;
const MAX_SEARCH_LENGTH = 100;

export const PageQuerySchema = v.object({
  search: v.optional(v.pipe(v.string(), v.maxLength(MAX_SEARCH_LENGTH)), ''),
  offset: v.optional(v.pipe(v.string(), v.regex(/^\d{1,7}$/), v.transform(Number)), '0'),
});
export type PageQuery = v.InferOutput<typeof PageQuerySchema>;

export interface Page<TItem> {
  items: TItem[];
  nextOffset: number | null;
}

export function createPageSchema<TItem>(
  itemSchema: v.GenericSchema<unknown, TItem>,
): v.GenericSchema<unknown, Page<TItem>> {
  return v.object({ items: v.array(itemSchema), nextOffset: v.nullable(v.number()) });
}

/** `items` is the result of a query with the limit `PAGE_SIZE`. */
export function createPage<TItem>(items: TItem[], offset: number): Page<TItem> {
  return { items, nextOffset: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}
