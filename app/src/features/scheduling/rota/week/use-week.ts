import { datesIn, SECOND, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { byName } from '@attendance/domain/typed';
import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { useMembership, useQuery, useSignal, type Query } from '#runtime';
import type { EditStep } from '../edits/outbox';
import { useOutbox } from '../edits/use-outbox';
import {
  byMember,
  isOnRota,
  rowOf,
  shareOf,
  type PersonRow,
  type Rota,
  type RotaCell,
  type RowSources,
} from './rows';
import { sumsOf, type WeekSums } from './sums';
import { useForecast } from './use-forecast';

export interface RotaWeek extends DateRange {
  teamId: string | undefined;
  dates: readonly LocalDate[];
  query: Query<Rota>;
  /** By name. A row stays the same object for as long as it would be drawn the same. */
  rows: readonly PersonRow[];
  rowOf(memberId: string): PersonRow | undefined;
  cellAt(day: { memberId: string; date: LocalDate }): RotaCell | undefined;
  sums: WeekSums;
  showsCost: boolean;
  /** This device's edits that the server does not have. */
  steps: readonly EditStep[];
  isStuck: boolean;
}

/** So that two people who edit one week see each other's work. */
const REFRESH_EVERY = 20 * SECOND;

/** This runs for everyone on each edit, so little is compared by value. */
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

/** The week as published, then as drafted, then as edited on this device, with its forecast. */
export function useWeek({ from, to }: DateRange, teamId: string | undefined): RotaWeek {
  const outbox = useOutbox();
  const { steps, saved, isStuck } = useSignal(outbox.state);
  const query = useQuery('getRota', { query: { from, teamId } }, { everyMs: REFRESH_EVERY });
  const rota = query.data;
  const { forecastOf, pending } = useForecast({ from, to, teamId }, outbox, rota);
  const unavailability = useQuery('listUnavailability', { query: { from, to, teamId } }).data;
  const seesPay = useMembership().may('payroll.read');

  const dates = useMemo(() => datesIn({ from, to }), [from, to]);
  const members = useMemo(
    () => rota?.members.filter((member) => isOnRota(member, rota)).sort(byName()) ?? [],
    [rota],
  );
  const savedDays = useMemo(() => byMember(saved.values()), [saved]);
  const unavailable = useMemo(() => byMember(unavailability?.items ?? []), [unavailability]);
  const [made] = useState(() => new Map<string, { sources: RowSources; row: PersonRow }>());

  const shown = useMemo(() => {
    const waiting = byMember(steps.flatMap(({ days, refusal }) => (refusal ? [] : days)));
    const rows = rota
      ? members.map((member) => {
          const { id } = member;
          const sources: RowSources = {
            rota,
            dates,
            member,
            saved: savedDays.get(id),
            waiting: waiting.get(id),
            forecast: forecastOf(id),
            isBeingPriced: pending.has(id),
            unavailable: unavailable.get(id),
          };
          const earlier = made.get(id);
          const fresh =
            earlier && sameSources(earlier.sources, sources) ? earlier.row : rowOf(sources);
          const row = earlier && isEqual(earlier.row, fresh) ? earlier.row : fresh;
          made.set(id, { sources, row });
          return row;
        })
      : [];
    const byId = new Map(rows.map((row) => [row.key, row]));
    return {
      rows,
      sums: sumsOf(rows, dates.length),
      rowOf: (memberId) => byId.get(memberId),
      cellAt: ({ memberId, date }) => byId.get(memberId)?.cells[dates.indexOf(date)],
    } satisfies Partial<RotaWeek>;
  }, [rota, members, dates, steps, savedDays, forecastOf, pending, unavailable, made]);

  const showsCost = seesPay && shown.sums.cents > 0;
  return { ...shown, from, to, teamId, dates, query, showsCost, steps, isStuck };
}
