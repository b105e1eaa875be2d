import type { Reply } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import { amountGained } from '@attendance/domain/money';
import type { Totals } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { loadRota, scopeOfDays } from '../../scheduling/schedules';
import { briefFiguresOf } from '../figures';

export const previewPublishing: UseCase<'previewPublishing'> = async (
  { db, clock },
  { caller, query },
) => {
  const company = await readCompany(db, caller.companyId);
  const today = wallClockOf(company.timeZone).dateAt(clock());
  const { drafts } = await loadRota(db, company, query, caller.reach.memberIds);
  // A day's blocks bear on its whole week: on which day is the rest day, for one.
  const reaching = drafts.filter(({ date }) => addDays(date, -6) <= today);
  if (reaching.length === 0) return { items: [] };
  const { range, memberIds } = scopeOfDays(reaching);
  const last = addDays(range.to, 6);
  const days = { from: addDays(range.from, -6), to: last < today ? last : today };

  const before = new Map<string, Totals>();
  for await (const { member, totals } of briefFiguresOf(db, company, days, { memberIds }))
    before.set(member.id, totals);

  const items: Reply<'previewPublishing'>['items'] = [];
  const overrides = { schedules: (stored: Schedules) => stored.withDays(drafts) };
  for await (const { member, totals: is } of briefFiguresOf(db, company, days, {
    memberIds,
    overrides,
  })) {
    const was = before.get(member.id) ?? is;
    const workedMinutes = is.workedMinutes - was.workedMinutes;
    const overtimeMinutes = is.overtimeMinutes - was.overtimeMinutes;
    if (!workedMinutes && !overtimeMinutes && was.gross === is.gross) continue;
    const gross = was.gross && is.gross && amountGained(was.gross, is.gross);
    items.push({
      memberId: member.id,
      displayName: member.displayName,
      workedMinutes,
      overtimeMinutes,
      gross,
    });
  }
  return { items };
};
