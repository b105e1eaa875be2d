import { FILTERS, type FilterName, type LinkParams } from '../runtime';
import type { OpenScreen, Place } from './place';
import type { ScreenMap } from './screen-map';

export interface CarriedFilters {
  /** Takes note of the filters in view. */
  follow(place: Place): void;
  /** A screen's parameters, with the latest of each filter that it keeps and was not given. */
  fill(screen: OpenScreen): object | undefined;
}

export function carryFilters({ home, stacked }: ScreenMap): CarriedFilters {
  const keptBy = new Map([...home, ...stacked].map(({ name, keeps }) => [name, keeps]));
  const latest = new Map<FilterName, LinkParams>();

  const filtersOf = ({ name, params = {} }: OpenScreen): [FilterName, LinkParams | undefined][] =>
    keptBy.get(name)?.map((filter) => [filter, FILTERS[filter](params as LinkParams)]) ?? [];

  return {
    follow({ tabs, trail }) {
      // After a reload, only the screens out of view may know what was chosen.
      for (const [depth, screen] of [...tabs, ...trail].reverse().entries())
        for (const [filter, value] of filtersOf(screen))
          if (value && (depth === 0 || !latest.has(filter))) latest.set(filter, value);
    },
    fill: (screen) =>
      filtersOf(screen).reduce(
        (params, [filter, given]) => (given ? params : { ...params, ...latest.get(filter) }),
        screen.params,
      ),
  };
}
