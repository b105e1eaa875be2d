import { wallClockOf } from '@attendance/domain/time-zones';
import { newId, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { recheckEmployment } from '../../clock/shifts';
import { addMembers } from '../../company/memberships';
import { putPayrollNames } from '../../payroll/payroll-files';
import { changeTerms, reviseTerms } from '../../terms/dated-terms';
import { presentWage, putRates } from '../../terms/rates';
import { putOpeningBalances } from './opening-balances';
import { assertAnswered, planImport } from './plan-import';
import { addTeams, hasTeams } from './plan-teams';
import { hasNewWage } from './plan-wage';
import { readStaffList } from './reading/read-staff-list';
import { updateDetails } from './update-details';

const ROWS_AT_ONCE = 100;

export const importMembers: UseCase<'importMembers'> = async (
  services,
  { caller, body, query, audit },
) => {
  const { companyId } = caller;
  const list = await readStaffList(body, query, await hasTeams(services.db, companyId));

  const counts = { added: 0, updated: 0, unchanged: 0 };
  await changeTerms(services, { caller, audit }, { from: query.ratesFrom }, async (tx, from) => {
    const now = services.clock();
    const company = await readCompany(tx, companyId);
    const {
      rows,
      questions,
      counts: planned,
      newTeams,
      redatedIds,
    } = await planImport(tx, companyId, list, wallClockOf(company.timeZone).dateAt(now));
    assertAnswered(list, questions);
    Object.assign(counts, planned);
    const teamIds = await addTeams(tx, companyId, newTeams, now);
    for (const row of rows) row.teamId = teamIds.get(row.team);
    const waiting = rows.filter(({ outcome, nameParts }) => outcome !== 'unchanged' || nameParts);
    while (waiting.length > 0) {
      const people = waiting
        .splice(0, ROWS_AT_ONCE)
        .map((row) => ({ ...row, companyId, id: row.member?.id ?? newId(now) }));
      const added = people
        .filter(({ member }) => !member)
        .map((person) => ({ ...person, role: 'employee' as const }));
      const newRates = people
        .filter(hasNewWage)
        .map((person) => ({ ...presentWage(person), companyId, memberId: person.id }));
      await addMembers(tx, added, now);
      await putPayrollNames(
        tx,
        companyId,
        people.flatMap(({ id, nameParts }) => (nameParts ? { ...nameParts, memberId: id } : [])),
      );
      await putRates(tx, newRates, from);
      await putOpeningBalances(tx, companyId, people);
      await reviseTerms(
        tx,
        companyId,
        ['rates'],
        newRates.map(({ memberId }) => memberId),
      );
    }
    await updateDetails(tx, companyId, rows);
    await recheckEmployment(tx, company, redatedIds, now);
  });
  return counts;
};
