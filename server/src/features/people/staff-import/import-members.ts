import { insertAll, members, newId, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { addMembers } from '../../company/memberships';
import { changeTerms, reviseTerms } from '../../terms/dated-terms';
import { putRates } from '../../terms/rates';
import { planImport, type PlannedRow } from './plan-import';
import { readStaffList } from './read-staff-list';

const ROWS_AT_ONCE = 100;

export const importMembers: UseCase<'importMembers'> = async (services, { caller, body }) => {
  const { companyId } = caller;
  const list = await readStaffList(body);

  const counts = { added: 0, updated: 0, unchanged: 0 };
  await changeTerms(services, { caller }, {}, async (tx, from) => {
    const now = services.clock();
    const { rows, counts: planned } = await planImport(tx, companyId, list, from);
    Object.assign(counts, planned);
    const waiting = rows.filter(({ outcome }) => outcome !== 'unchanged');
    while (waiting.length > 0) {
      const people = waiting
        .splice(0, ROWS_AT_ONCE)
        .map((row) => ({ ...row, companyId, id: row.member?.id ?? newId(now) }));
      const added = people
        .filter(({ member }) => !member)
        .map((person) => ({ ...person, role: 'employee' as const }));
      const newRates = people.flatMap(({ id: memberId, hourlyRate, member, before }) =>
        hourlyRate && (!member || 'hourlyRate' in before)
          ? { companyId, memberId, hourlyRate }
          : [],
      );
      await addMembers(tx, added, now);
      await putRates(tx, newRates, from);
      await reviseTerms(
        tx,
        companyId,
        ['rates'],
        newRates.map(({ memberId }) => memberId),
      );
    }
    await updateDetails(tx, companyId, rows);
  });
  return counts;
};

/** A changed member cannot punch until the commit, so this goes last, and in one go. */
function updateDetails(tx: Transaction, companyId: string, rows: PlannedRow[]): Promise<void> {
  const changed = rows.flatMap(({ member, before, displayName, email, payrollId }) => {
    if (!member || Object.keys(before).every((detail) => detail === 'hourlyRate')) return [];
    const newAddress = 'email' in before && { email, claimedAt: null };
    // The row exists, so `joinedAt` only completes the statement.
    return {
      ...member,
      companyId,
      displayName,
      payrollId,
      ...newAddress,
      joinedAt: 0,
      revision: member.revision + 1,
    };
  });
  const { displayName, email, payrollId, claimedAt, revision } = members;
  return insertAll(tx, members, changed, [displayName, email, payrollId, claimedAt, revision]);
}
