import type { UseCase } from '../../../feature';
import { readBalanceReport } from '../balances';
import { csvHeader, csvRows, figure } from '../../../files/csv';
import { withTeam } from './name-period';

const COLUMNS = ['payroll_id', 'employee', 'date', 'leave_type', 'balance', 'unit', 'member_id'];

export const getBalanceCsv: UseCase<'getBalanceCsv'> = async ({ db, clock }, { caller, query }) => {
  const { on, types, rows } = await readBalanceReport(db, caller.reach, clock(), query);
  const lines = rows.flatMap(({ payrollId, employee, memberId, balances }) =>
    types.map(({ name, unit }, index) => [
      payrollId,
      employee,
      on,
      name,
      figure(String(balances[index])),
      unit,
      memberId,
    ]),
  );
  return {
    name: `leave-balances-${withTeam(on, caller.reach)}.csv`,
    content: csvHeader(COLUMNS) + csvRows(lines),
  };
};
