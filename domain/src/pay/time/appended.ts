/** Most lists of a day have one item, and a list that grows takes room for seventeen. */
export function appended<Item>(list: readonly Item[], item: Item): Item[] {
  return list.length === 0 ? [item] : [...list, item];
}
