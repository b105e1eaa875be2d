import type { UseCase } from '../../../feature';
import { renderEach } from '../../../files/render-each';
import { teamsOfMembers } from '../../company/teams';
import { briefFiguresOf } from '../figures';
import { GrossParts } from '../reports';
import { exportContextFor } from './export-context';
import { nameExtent } from './name-period';
import type { FiguresRow } from './sheets/columns';
import { dayRowsOf, daysSheet } from './sheets/days-sheet';
import { grossSheet } from './sheets/gross-sheet';
import { shiftsSheet } from './sheets/shifts-sheet';
import { summarySheet, sumRows } from './sheets/summary-sheet';
import { writeWorkbook } from './xlsx/write-workbook';

export const getWorkbook: UseCase<'getWorkbook'> = async (services, { caller, query }) => {
  const context = await exportContextFor(services, caller, query);
  const { company, range } = context;

  // The summary is added up from the very rows of Days, so a correction meanwhile cannot part them.
  const people: FiguresRow[] = [];
  const parts = new GrossParts(await teamsOfMembers(services.db, company.id));
  const days = renderEach(
    briefFiguresOf(services.db, company, range, { among: caller.reach.memberIds }),
    (figures) => {
      const rows = dayRowsOf(figures, context);
      people.push(sumRows(figures.member, rows));
      parts.add(figures.member.id, figures.days);
      return rows;
    },
  );

  const workbook = writeWorkbook([
    summarySheet(context, people),
    grossSheet(context, parts),
    daysSheet(context, days),
    shiftsSheet(services.db, context),
  ]);
  return {
    name: `attendance-${nameExtent(range, caller.reach)}.xlsx`,
    content: workbook,
  };
};
