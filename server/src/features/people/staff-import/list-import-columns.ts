import type { UseCase } from '../../../feature';
import { readTable } from './reading/read-table';

export const listImportColumns: UseCase<'listImportColumns'> = async (_, { body }) => {
  const { header, examples } = await readTable(body);
  const columns = header.columns.map((holds, index) => ({
    number: index + 1,
    holds,
    title: header.titles[index] ?? '',
    example: examples[index] ?? '',
  }));
  return { items: columns.filter(({ title, example }) => title || example) };
};
