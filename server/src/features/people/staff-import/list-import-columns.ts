import type { UseCase } from '../../../feature';
import { hasBalance, loadLeaveTypes } from '../../terms/leave-types';
import { typeTitled } from './balance-titles';
import { hasTeams } from './plan-teams';
import { readTable } from './reading/read-table';

export const listImportColumns: UseCase<'listImportColumns'> = async ({ db }, { caller, body }) => {
  const { header, examples } = await readTable(body, await hasTeams(db, caller.companyId));
  const types = (await loadLeaveTypes(db, caller.companyId)).filter(hasBalance);
  const columns = header.columns.map((guess, index) => {
    const title = header.titles[index] ?? '';
    const holds = guess === 'ignored' && typeTitled(title, types) ? ('balance' as const) : guess;
    return { number: index + 1, holds, title, example: examples[index] ?? '' };
  });
  return { items: columns.filter(({ title, example }) => title || example) };
};
