import type { RotaMember, UnavailableTime } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import isEqual from 'fast-deep-equal';
import type { Outbox, OutboxState } from '../edits/outbox';
import { byMember, rowOf, shareOf, type PersonRow, type Rota, type RowSources } from './rows';
import type { Forecast } from './use-forecast';

interface WeekSources {
  rota: Rota;
  members: readonly RotaMember[];
  dates: readonly LocalDate[];
  unavailable: ReadonlyMap<string, UnavailableTime[]>;
  outbox: Outbox;
  forecast: Forecast;
}

export type RowReader = (memberId: string) => PersonRow | undefined;

/** By member. It outlasts a reader, so that a new reply makes only the rows that it changes. */
export type MadeRows = Map<string, { sources: RowSources; row: PersonRow }>;

/** Gives a row as it is at that moment, and the same object for as long as it would be drawn the same. */
export function rowReader(week: WeekSources, made: MadeRows): RowReader {
  const { rota, dates, unavailable, outbox, forecast } = week;
  const members = new Map(week.members.map((member) => [member.id, member]));
  let edits = editsIn(outbox.state.get());

  return (id) => {
    const member = members.get(id);
    if (!member) return undefined;
    if (edits.state !== outbox.state.get()) edits = editsIn(outbox.state.get());
    const { people, pending } = forecast.repriced.get();
    const sources: RowSources = {
      rota,
      dates,
      member,
      saved: edits.saved.get(id),
      waiting: edits.waiting.get(id),
      forecast: people.get(id) ?? forecast.fetched.get(id),
      isBeingPriced: pending.has(id),
      unavailable: unavailable.get(id),
    };
    const earlier = made.get(id);
    const fresh = earlier && sameSources(earlier.sources, sources) ? earlier.row : rowOf(sources);
    const row = earlier && isEqual(earlier.row, fresh) ? earlier.row : fresh;
    made.set(id, { sources, row });
    return row;
  };
}

type EditsByMember = { state: OutboxState } & {
  [Kind in 'saved' | 'waiting']: Map<string, RowSources[Kind]>;
};

function editsIn(state: OutboxState): EditsByMember {
  return {
    state,
    saved: byMember(state.saved.values()),
    waiting: byMember(state.steps.flatMap(({ days, refusal }) => (refusal ? [] : days))),
  };
}

/** This runs for everyone after each edit, so little is compared by value. */
function sameSources(one: RowSources, other: RowSources): boolean {
  return (
    one.dates === other.dates &&
    one.forecast === other.forecast &&
    one.isBeingPriced === other.isBeingPriced &&
    one.unavailable === other.unavailable &&
    isEqual(one.saved, other.saved) &&
    isEqual(one.waiting, other.waiting) &&
    (one.rota === other.rota ||
      isEqual(shareOf(one.rota, one.member), shareOf(other.rota, other.member)))
  );
}
