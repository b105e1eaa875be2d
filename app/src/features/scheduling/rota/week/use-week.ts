import { datesIn, SECOND, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { byName } from '@attendance/domain/typed';
import { useMemo, useState } from 'react';
import { useMembership, useQuery, type Query } from '#runtime';
import type { EditStep } from '../edits/outbox';
import { useOutbox } from '../edits/use-outbox';
import { rowReader, type MadeRows, type RowReader } from './row-reader';
import { byMember, isOnRota, type PersonRow, type Rota, type RotaCell } from './rows';
import { sumsOf, type WeekSums } from './sums';
import { useForecast } from './use-forecast';
import { useLagging } from './use-lagging';

export interface RotaWeek extends DateRange {
  teamId: string | undefined;
  dates: readonly LocalDate[];
  query: Query<Rota>;
  /** By name, as they were when the screen was drawn. */
  rows: readonly PersonRow[];
  /** These two have every edit at once, so that the next one builds on it. */
  rowOf: RowReader;
  cellAt(day: { memberId: string; date: LocalDate }): RotaCell | undefined;
  /** Tells when they may answer otherwise. */
  subscribe: (listener: () => void) => () => void;
  sums: WeekSums;
  showsCost: boolean;
  /** This device's edits that the server does not have. */
  steps: readonly EditStep[];
  isStuck: boolean;
}

/** So that two people who edit one week see each other's work. */
const REFRESH_EVERY = 20 * SECOND;

/** The week as published, then as drafted, then as edited on this device, with its forecast. */
export function useWeek({ from, to }: DateRange, teamId: string | undefined): RotaWeek {
  const outbox = useOutbox();
  const { steps, saved, isStuck } = useLagging(outbox.state);
  const query = useQuery('getRota', { query: { from, teamId } }, { everyMs: REFRESH_EVERY });
  const rota = query.data;
  const forecast = useForecast({ from, to, teamId }, outbox, rota);
  const repriced = useLagging(forecast.repriced);
  const unavailability = useQuery('listUnavailability', { query: { from, to, teamId } }).data;
  const seesPay = useMembership().may('payroll.read');

  const dates = useMemo(() => datesIn({ from, to }), [from, to]);
  const members = useMemo(
    () => rota?.members.filter((member) => isOnRota(member, rota)).sort(byName()) ?? [],
    [rota],
  );
  const unavailable = useMemo(() => byMember(unavailability?.items ?? []), [unavailability]);
  const [made] = useState((): MadeRows => new Map());

  const latest = useMemo((): Pick<RotaWeek, 'rowOf' | 'cellAt' | 'subscribe'> => {
    const rowOf: RowReader = rota
      ? rowReader({ rota, members, dates, unavailable, outbox, forecast }, made)
      : () => undefined;
    return {
      rowOf,
      cellAt: ({ memberId, date }) => rowOf(memberId)?.cells[dates.indexOf(date)],
      subscribe(listener) {
        const stops = [outbox.state, forecast.repriced].map((store) => store.subscribe(listener));
        return () => stops.forEach((stop) => stop());
      },
    };
  }, [rota, members, dates, unavailable, outbox, forecast, made]);

  const shown = useMemo(() => {
    const rows = members.flatMap(({ id }) => latest.rowOf(id) ?? []);
    return { rows, sums: sumsOf(rows, dates.length) };
    // oxlint-disable-next-line react-hooks/exhaustive-deps -- `rowOf` reads the last three from their stores.
  }, [members, dates, latest, steps, saved, repriced]);

  const showsCost = seesPay && shown.sums.cents > 0;
  return { ...shown, ...latest, from, to, teamId, dates, query, showsCost, steps, isStuck };
}
