import type {
  Reply,
  RotaDay,
  RotaForecastRow,
  RotaMember,
  RotaWarning,
  SavedRotaDay,
  UnavailableTime,
} from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { toCents } from '@attendance/domain/money';
import {
  appliesOn,
  blocksKeptOn,
  scheduledMinutesOf,
  type Block,
} from '@attendance/domain/schedules';
import type { DayEdit } from '../edits/outbox';

export type Rota = Reply<'getRota'>;

export interface RotaCell {
  memberId: string;
  date: LocalDate;
  /** As drafted, with this device's edits. */
  blocks: readonly Block[];
  published: RotaDay;
  isDraft: boolean;
  revision: number;
  /** Why it cannot be changed. */
  fixed?: 'own' | 'locked' | 'not_employed';
  /** Leave or a holiday frees them of its blocks. */
  isFreed: boolean;
  /** Planned, less breaks. */
  minutes: number;
  /** Null with no rate, and missing until it is known. */
  cents?: number | null;
  /** One that earns a premium, which is part of `cents`. */
  missedMeal?: RotaForecastRow['days'][number]['missedMeal'];
  warnings: RotaWarning[];
  unavailable: UnavailableTime[];
}

export interface PersonRow {
  key: string;
  name: string;
  teamId: string | null;
  /** What gives them their usual hours. */
  follows: RotaMember['follows'];
  patternName: string | null;
  cells: RotaCell[];
  minutes: number;
  cents?: number | null;
  overtimeMinutes: number;
  /** Its cost and warnings are from before the latest edit. */
  isStale: boolean;
}

export interface PersonForecast {
  row: RotaForecastRow;
  warnings: RotaWarning[];
}

export interface RowSources {
  rota: Rota;
  dates: readonly LocalDate[];
  member: RotaMember;
  saved: SavedRotaDay[] | undefined;
  /** Oldest first. */
  waiting: DayEdit[] | undefined;
  forecast: PersonForecast | undefined;
  isBeingPriced: boolean;
  unavailable: UnavailableTime[] | undefined;
}

const DAY_OFF: RotaDay = { blocks: [], absence: null, changed: false };

export const centsOf = (figures?: { gross: string | null }): number | null | undefined =>
  figures && (figures.gross === null ? null : Number(toCents(figures.gross)));

export function rowOf(sources: RowSources): PersonRow {
  const { dates, member, forecast, waiting, isBeingPriced } = sources;
  const cells = dates.map((date, index) => cellOf(sources, date, index));
  return {
    key: member.id,
    name: member.displayName,
    teamId: member.teamId,
    follows: member.follows,
    patternName: member.patternName,
    cells,
    minutes: cells.reduce((sum, { minutes }) => sum + minutes, 0),
    cents: centsOf(forecast?.row),
    overtimeMinutes: forecast?.row.overtimeMinutes ?? 0,
    isStale: isBeingPriced || waiting !== undefined,
  };
}

function cellOf(sources: RowSources, date: LocalDate, index: number): RotaCell {
  const { rota, member, forecast, unavailable = [] } = sources;
  const published = rota.distinctDays[member.days[index] ?? -1] ?? DAY_OFF;
  const draft = rota.distinctDays[member.drafts?.[index] ?? -1];
  const fetched = {
    blocks: (draft ?? published).blocks,
    isDraft: draft !== undefined,
    revision: member.revisions[index] ?? 0,
  };
  const known =
    sources.saved?.find((day) => day.date === date && day.revision > fetched.revision) ?? fetched;
  const edit = sources.waiting?.findLast((day) => day.date === date);
  const { blocks } = edit ?? known;

  // The server takes hours that were changed on a holiday to mean that they come in.
  const comesIn = Boolean(edit && !edit.backTo);
  const due = published.absence ? [] : blocksKeptOn(date, blocks, rota.holidays, comesIn);

  return {
    memberId: member.id,
    date,
    blocks,
    published,
    isDraft: edit ? edit.backTo !== 'published' : known.isDraft,
    revision: edit?.revision ?? known.revision,
    fixed: fixedBy(sources, date, published),
    isFreed: blocks.length > 0 && due.length === 0,
    minutes: scheduledMinutesOf(due),
    cents: centsOf(forecast?.row.days[index]),
    missedMeal: edit ? undefined : forecast?.row.days[index]?.missedMeal,
    warnings: edit ? [] : (forecast?.warnings.filter((warning) => warning.date === date) ?? []),
    unavailable: unavailable.filter((entry) => appliesOn(entry, date)),
  };
}

function fixedBy({ rota, member }: RowSources, date: LocalDate, day: RotaDay): RotaCell['fixed'] {
  if (!member.canChange) return 'own';
  if (rota.lockedThrough && date <= rota.lockedThrough) return 'locked';
  return day.notEmployed ? 'not_employed' : undefined;
}

/** All of a reply that bears on one person, for telling whether it changed. Places in `distinctDays` shift between replies. */
export function shareOf(rota: Rota, { days, drafts = [], ...member }: RotaMember): unknown {
  const week = [...days, ...drafts].map((place) => rota.distinctDays[place ?? -1]);
  return [member, week, rota.holidays, rota.lockedThrough];
}

export function byMember<Item extends { memberId: string }>(
  items: Iterable<Item>,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.memberId);
    if (group) group.push(item);
    else groups.set(item.memberId, [item]);
  }
  return groups;
}
