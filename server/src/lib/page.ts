import { PAGE_SIZE } from '@attendance/contract';

/** The extra row tells whether another page follows. */
export const ROWS_FOR_A_PAGE = PAGE_SIZE + 1;

export function toPage<Item extends { id: string }>(
  rows: Item[],
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: (rows.length > PAGE_SIZE && items.at(-1)?.id) || null };
}
