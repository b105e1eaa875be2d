import type { UseCase } from '../../../feature';
import { hasTeams } from './plan-teams';
import { readTable } from './reading/read-table';

export const listImportColumns: UseCase<'listImportColumns'> = async ({ db }, { caller, body }) => {
  const { header, examples } = await readTable(body, await hasTeams(db, caller.companyId));
  const columns = header.columns.map((holds, index) => ({
    number: index + 1,
    holds,
    title: header.titles[index] ?? '',
    example: examples[index] ?? '',
  }));
  return { items: columns.filter(({ title, example }) => title || example) };
};
