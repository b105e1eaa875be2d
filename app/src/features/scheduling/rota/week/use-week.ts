import { isOnRota, type ForecastOfOthers, type OthersOnRota } from '@attendance/contract';
import { datesIn, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { byName } from '@attendance/domain/typed';
import { useMemo, useState } from 'react';
import { useMembership, useQuery, type PeoplePage, type PeoplePages, type Query } from '#runtime';
import type { EditStep } from '../edits/outbox';
import { useOutbox } from '../edits/use-outbox';
import { rowReader, type MadeRows, type RowReader } from './row-reader';
import { byMember, type PersonRow, type Rota, type RotaCell } from './rows';
import { sumsOf, type WeekSums } from './sums';
import { useForecast, type Repriced } from './use-forecast';
import { untilPriced, useLagging } from './use-lagging';

export interface RotaWeek extends DateRange {
  teamId: string | undefined;
  dates: readonly LocalDate[];
  query: Query<Rota>;
  page: PeoplePage;
  /** In a company that does not fit one page: those who have no row here. */
  others: OthersOnRota | undefined;
  forecastOfOthers: ForecastOfOthers | undefined;
  /** By name, as they were when the screen was drawn. */
  rows: readonly PersonRow[];
  /** These two have every edit at once, so that the next one builds on it. */
  rowOf: RowReader;
  cellAt(day: { memberId: string; date: LocalDate }): RotaCell | undefined;
  /** Tells when they may answer otherwise. */
  subscribe: (listener: () => void) => () => void;
  /** Of everyone, with a row here or without. */
  sums: WeekSums;
  showsCost: boolean;
  /** This device's edits that the server does not have. */
  steps: readonly EditStep[];
  isStuck: boolean;
}

const untilAllPriced = ({ pending }: Repriced): Promise<void> | undefined =>
  pending.size > 0 ? untilPriced() : undefined;

/** The week as published, then as drafted, then as edited on this device, with its forecast. */
export function useWeek(
  { from, to }: DateRange,
  teamId: string | undefined,
  { query, page }: PeoplePages<Rota>,
): RotaWeek {
  const outbox = useOutbox();
  const { steps, saved, isStuck } = useLagging(outbox.state, untilPriced);
  const rota = query.data;
  const forecast = useForecast({ from, to, teamId }, page, outbox, rota);
  const repriced = useLagging(forecast.repriced, untilAllPriced);
  const others = rota?.page?.others;
  const forecastOfOthers = forecast.others;
  const unavailability = useQuery('listUnavailability', { query: { from, to, teamId } }).data;
  const seesPay = useMembership().may('payroll.read');

  const dates = useMemo(() => datesIn({ from, to }), [from, to]);
  const members = useMemo(
    () =>
      rota?.members.filter((member) => isOnRota(member, rota.distinctDays)).sort(byName()) ?? [],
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
    return { rows, sums: sumsOf(rows, dates.length, others, forecastOfOthers) };
    // oxlint-disable-next-line react-hooks/exhaustive-deps -- `rowOf` reads the last three from their stores.
  }, [members, dates, latest, others, forecastOfOthers, steps, saved, repriced]);

  const showsCost = seesPay && shown.sums.cents > 0;
  return {
    ...shown,
    ...latest,
    from,
    to,
    teamId,
    dates,
    query,
    page,
    others,
    forecastOfOthers,
    showsCost,
    steps,
    isStuck,
  };
}
