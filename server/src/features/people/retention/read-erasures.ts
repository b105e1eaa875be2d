import { RETENTION_DELAY_DAYS, type Retention } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { isNotNull, isNull } from 'drizzle-orm';
import { matching, members, type CompanyRow, type Queryable } from '#db';
import { paced } from '../../../pacing/paced';

/** Each leaver who still has their details, with the day on which those go, soonest first. */
export async function readErasures(
  db: Queryable,
  company: CompanyRow,
): Promise<Retention['items']> {
  const { retentionYears, retentionSetAt } = company;
  if (retentionYears === null) return [];
  const wallClock = wallClockOf(company.timeZone);
  const leavers = await db
    .select({
      memberId: members.id,
      displayName: members.displayName,
      leftOn: members.leftOn,
      inactiveSince: members.inactiveSince,
    })
    .from(members)
    .where(
      matching(
        members,
        { companyId: company.id, status: 'removed', isErased: false },
        isNull(members.linkedTo),
        isNotNull(members.inactiveSince),
      ),
    );

  const erasures: Retention['items'] = [];
  for await (const { inactiveSince, ...leaver } of paced(leavers)) {
    const leftOn = leaver.leftOn ?? wallClock.dateAt(Number(inactiveSince));
    const lastSetOn = wallClock.dateAt(Math.max(Number(inactiveSince), Number(retentionSetAt)));
    const [due, earliest] = [
      yearsAfter(addDays(leftOn, 1), retentionYears),
      addDays(lastSetOn, RETENTION_DELAY_DAYS),
    ];
    erasures.push({ ...leaver, leftOn, erasedOn: due > earliest ? due : earliest });
  }
  const orderOf = ({ erasedOn, leftOn }: Retention['items'][number]): string => erasedOn + leftOn;
  return erasures.sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}

/** 29 February becomes 1 March, so that nothing goes a day early. */
function yearsAfter(date: LocalDate, years: number): LocalDate {
  const later = new Date(date);
  later.setUTCFullYear(later.getUTCFullYear() + years);
  return later.toISOString().slice(0, 10);
}
