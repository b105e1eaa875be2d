import {
  isOnRota,
  rotaTextOf,
  type OthersOnRota,
  type Reply,
  type RotaDay,
  type RotaMember,
} from '@attendance/contract';
import { addDays, datesIn } from '@attendance/domain/calendar';
import {
  blocksKeptOn,
  countHead,
  scheduledMinutesOf,
  workedSpansOf,
} from '@attendance/domain/schedules';
import { paced } from '../../../pacing/paced';
import { firstByName, readMatching } from '../../company/memberships';

type Rota = Reply<'getRota'>;

export interface PageWanted {
  limit?: number;
  search?: string;
}

interface Split {
  matching: number;
  shown: RotaMember[];
  others: RotaMember[];
}

/** The first by name of those who are sought, and the rest. Null where that leaves nobody out. */
export async function splitRota(
  { members, distinctDays }: Rota,
  { limit = Infinity, search }: PageWanted,
): Promise<Split | null> {
  const everyone = members.filter((member) => isOnRota(member, distinctDays));
  const matching = await readMatching(everyone, search, ({ displayName, patternName }) =>
    rotaTextOf(displayName, patternName),
  );
  if (Math.min(limit, matching.length) === everyone.length) return null;
  const shown = new Set(await firstByName(matching, limit));
  const others = everyone.filter((member) => !shown.has(member));
  return { matching: matching.length, shown: [...shown], others };
}

export async function readPageOfRota(rota: Rota, wanted: PageWanted): Promise<Rota> {
  const split = await splitRota(rota, wanted);
  if (!split) return rota;

  const distinctDays: RotaDay[] = [];
  const places: number[] = [];
  const placeOf = (earlier: number): number =>
    (places[earlier] ??= distinctDays.push(rota.distinctDays[earlier] as RotaDay) - 1);
  const members = split.shown.map((member) => ({
    ...member,
    days: member.days.map(placeOf),
    drafts: member.drafts?.map((place) => (place === null ? null : placeOf(place))),
  }));
  const page = { matching: split.matching, others: await sumsOf(split.others, rota) };
  return { ...rota, distinctDays, members, page };
}

async function sumsOf(people: RotaMember[], rota: Rota): Promise<OthersOnRota> {
  const { from, distinctDays, holidays } = rota;
  const days = datesIn({ from, to: addDays(from, 6) }).map((date) => ({
    date,
    minutes: 0,
    drafts: 0,
    headCounts: [] as number[],
  }));
  let withDrafts = 0;
  for await (const { days: places, drafts, canChange } of paced(people)) {
    if (drafts && canChange) withDrafts++;
    days.forEach((day, index) => {
      const published = distinctDays[places[index] ?? -1];
      const draft = distinctDays[drafts?.[index] ?? -1];
      if (draft && canChange) day.drafts++;
      if (!published || published.absence) return;
      const due = blocksKeptOn(day.date, (draft ?? published).blocks, holidays);
      day.minutes += scheduledMinutesOf(due);
      for (const span of due.flatMap(workedSpansOf)) countHead(day.headCounts, span);
    });
  }
  return {
    count: people.length,
    withDrafts,
    days: days.map(({ minutes, drafts, headCounts }) => ({
      minutes,
      drafts,
      headCounts: Array.from({ length: headCounts.length }, (_, hour) => headCounts[hour] ?? 0),
    })),
  };
}
