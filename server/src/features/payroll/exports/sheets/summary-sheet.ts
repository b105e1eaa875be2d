import { sumTotals } from '@attendance/domain/pay';
import type { ExportContext } from '../export-context';
import type { Sheet } from '../xlsx/sheet';
import { figureColumns, grossColumn, personColumns, type FiguresRow } from './columns';

export function sumRows(member: FiguresRow['member'], rows: readonly FiguresRow[]): FiguresRow {
  return {
    member,
    totals: sumTotals(rows.map((row) => row.totals)),
    leaveMinutes: rows.reduce((sum, row) => sum + row.leaveMinutes, 0),
    sickMinutes: rows.reduce((sum, row) => sum + row.sickMinutes, 0),
    noShows: rows.reduce((sum, row) => sum + row.noShows, 0),
  };
}

/** `people` is not read until the sheet is written. */
export function summarySheet(
  context: ExportContext,
  people: readonly FiguresRow[],
): Sheet<FiguresRow> {
  const { strings, range } = context;
  const everyone = { displayName: strings.total, payrollId: null };

  async function* groups(): AsyncGenerator<FiguresRow[]> {
    for (const person of people) yield [person];
    yield [sumRows(everyone, people)];
  }

  return {
    name: strings.summary,
    groups: groups(),
    isBold: ({ member }) => member === everyone,
    columns: [
      ...personColumns(context),
      { title: strings.from, kind: 'date', width: 14, read: () => Date.parse(range.from) },
      { title: strings.to, kind: 'date', width: 14, read: () => Date.parse(range.to) },
      ...figureColumns(context),
      {
        title: strings.shiftsToReview,
        kind: 'count',
        read: ({ totals }) => totals.shiftsToReview || null,
      },
      {
        title: strings.notes,
        kind: 'text',
        width: 20,
        read: ({ totals }) => (totals.gross === null ? strings.rateMissing : null),
      },
      grossColumn(context),
      { title: strings.noShows, kind: 'count', read: ({ noShows }) => noShows || null },
    ],
  };
}
