import type { DateRange } from '@attendance/domain/calendar';
import { splitName, type NameParts } from '@attendance/domain/payroll';
import { matching, members, payrollNames, type CompanyRow, type Queryable } from '#db';
import { teamsOfMembers } from '../../company/teams';
import { briefFiguresOf, type MemberFigures } from '../figures';

/** Someone with a row in the period, as the payroll program knows them. */
export interface Payee extends NameParts {
  memberId: string;
  employee: string;
  payrollId: string | null;
  team: string | null;
  isErased: boolean;
}

export type PayeeFigures = Payee & Pick<MemberFigures<unknown>, 'days' | 'terms' | 'totals'>;

/** Payroll ids and the parts of names are today's, so that putting one right needs no unlock. */
export async function* readPayees(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
): AsyncGenerator<PayeeFigures> {
  const companyId = company.id;
  const { id, displayName, payrollId, isErased, linkedTo } = members;
  const { firstName, lastName } = payrollNames;
  const rows = await db
    .select({ id, displayName, payrollId, isErased, linkedTo, name: { firstName, lastName } })
    .from(members)
    .leftJoin(payrollNames, matching(payrollNames, { companyId, memberId: id }))
    .where(matching(members, { companyId }));
  const byId = new Map(rows.map((row) => [row.id, row]));
  const teamOf = await teamsOfMembers(db, companyId);

  for await (const { member, days, terms, totals } of briefFiguresOf(db, company, range)) {
    let current = byId.get(member.id);
    while (current?.linkedTo) current = byId.get(current.linkedTo);
    const memberId = current?.id ?? member.id;
    yield {
      ...(current?.name ?? splitName((current ?? member).displayName)),
      memberId,
      employee: member.displayName,
      payrollId: current?.payrollId ?? null,
      team: teamOf.get(memberId)?.name ?? null,
      isErased: current?.isErased ?? true,
      days,
      terms,
      totals,
    };
  }
}
