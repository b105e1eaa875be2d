import { FORMER_EMPLOYEE, rangeOf, type SignOffs } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { digestOf } from '@attendance/domain/timesheets';
import { inList, matching, members, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { memberInView } from '../../company/memberships';
import { figuresOfMember } from '../figures';
import { loadDayChecker, summaryOf, type DaySignOff } from './check-days';

export const getSignOffs: UseCase<'getSignOffs'> = async ({ db, clock }, { caller, query }) => {
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const company = await readCompany(db, companyId);
  const range = rangeOf(query);
  const [check, figures] = await Promise.all([
    loadDayChecker(db, company, range, clock(), [memberId]),
    figuresOfMember(db, company, range, memberId),
  ]);
  const days = check(figures);

  const approverIds = days.flatMap(({ approval }) => approval.last?.signOff.signerId ?? []);
  const signers = await db
    .select({ id: members.id, name: members.displayName })
    .from(members)
    .where(matching(members, { companyId }, inList(members.id, [memberId, ...approverIds])));
  const present = ({ state, last }: DaySignOff): SignOffs['days'][number]['approval'] => ({
    state,
    last: last
      ? {
          by: signers.find(({ id }) => id === last.signOff.signerId)?.name ?? FORMER_EMPLOYEE,
          at: toIso(last.signOff.at),
          workedMinutes: last.stamp[0],
        }
      : null,
  });

  return {
    ...summaryOf(days),
    days: days.map(({ day, stamp, approval, confirmation }) => ({
      date: day.date,
      digest: digestOf([stamp]),
      approval: present(approval),
      confirmation: present(confirmation),
    })),
  };
};
