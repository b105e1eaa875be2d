import { MAX_WARNINGS_OF_OTHERS, may, type Reply } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { CentSum } from '@attendance/domain/money';
import { matching, members, type Queryable } from '#db';
import type { MemberCaller } from '../../../callers';
import { paced } from '../../../pacing/paced';
import { readRota, splitRota, type PageWanted } from '../../scheduling/rota';

type Forecast = Reply<'getRotaForecast'>;

/** Keeps the people on that page of the rota, and adds up the others. */
export async function readPageOfForecast(
  db: Queryable,
  caller: MemberCaller,
  whole: Forecast,
  wanted: PageWanted & { from: LocalDate },
): Promise<Forecast> {
  if (!wanted.search && (await fitsOnePage(db, caller, wanted.limit))) return whole;
  const split = await splitRota(await readRota(db, caller, wanted.from), wanted);
  if (!split) return whole;
  const shown = new Set(split.shown.map(({ id }) => id));
  const others = new Map<string, string>();
  for await (const { id, displayName } of paced(split.others)) others.set(id, displayName);

  const gross = new CentSum();
  const grossByDay = whole.days.map(() => new CentSum());
  const counts = { withNoRate: 0, overtimeMinutes: 0, missedMeals: 0 };
  for await (const row of paced(whole.rows)) {
    if (!others.has(row.memberId)) continue;
    counts.overtimeMinutes += row.overtimeMinutes;
    counts.missedMeals += row.days.filter(({ missedMeal }) => missedMeal).length;
    if (row.gross === null) counts.withNoRate++;
    else {
      gross.addAmount(row.gross);
      row.days.forEach((day, index) => day.gross && grossByDay[index]?.addAmount(day.gross));
    }
  }
  const warnings = whole.warnings.filter(({ memberId }) => others.has(memberId));

  return {
    ...whole,
    rows: whole.rows.filter(({ memberId }) => shown.has(memberId)),
    warnings: whole.warnings.filter(({ memberId }) => shown.has(memberId)),
    others: {
      ...counts,
      withNoRate: may(caller, 'payroll.read') ? counts.withNoRate : null,
      gross: gross.amount(),
      days: grossByDay.map((sum) => ({ gross: sum.amount() })),
      warningCount: warnings.length,
      warnings: warnings
        .slice(0, MAX_WARNINGS_OF_OTHERS)
        .map((warning) => ({ ...warning, displayName: others.get(warning.memberId) ?? '' })),
    },
  };
}

/** Most companies do, and are spared a second reading of their rota. */
async function fitsOnePage(
  db: Queryable,
  { companyId, reach }: MemberCaller,
  limit: number | undefined,
): Promise<boolean> {
  if (!limit) return true;
  const active = matching(members, { companyId, status: 'active' });
  return (reach.memberIds?.length ?? (await db.$count(members, active))) <= limit;
}
