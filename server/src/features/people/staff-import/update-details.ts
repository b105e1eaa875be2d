import { WAGE_DETAILS } from '@attendance/contract';
import { inList, insertAll, matching, members, type Transaction } from '#db';
import { watch } from '../../identity/writes';
import type { PlannedRow } from './plan-update';

/** A changed member cannot punch until the commit, so this goes last, and in one go. */
export async function updateDetails(
  tx: Transaction,
  companyId: string,
  rows: PlannedRow[],
): Promise<void> {
  const changed = rows.flatMap(
    ({ member, before, displayName, newAddress, payrollId, teamId, hiredOn }) => {
      const isSame =
        !newAddress &&
        Object.keys(before).every((detail) => WAGE_DETAILS.some((other) => other === detail));
      if (!member || (isSame && member.isNamedByManager)) return [];
      return {
        ...member,
        ...(newAddress && { email: newAddress, claimedAt: null }),
        companyId,
        displayName,
        payrollId,
        isNamedByManager: true,
        teamId,
        hiredOn,
        revision: member.revision + 1,
      };
    },
  );
  const { displayName, isNamedByManager, email, payrollId, claimedAt, revision } = members;
  const columns = [displayName, isNamedByManager, email, payrollId, claimedAt, revision];
  const isChanged = inList(
    members.id,
    changed.map(({ id }) => id),
  );
  await watch(tx, 'member', members, matching(members, { companyId }, isChanged));
  await insertAll(tx, members, changed, [...columns, members.teamId, members.hiredOn]);
}
