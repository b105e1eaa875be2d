import { sumTotals } from '@attendance/domain/pay';
import type { Edition } from '../edition';
import type { Sheet } from '../xlsx/sheet';
import { figureColumns, personColumns, type FiguresRow } from './columns';

export function sumRows(member: FiguresRow['member'], rows: readonly FiguresRow[]): FiguresRow {
  return {
    member,
    totals: sumTotals(rows.map((row) => row.totals)),
    leaveMinutes: rows.reduce((sum, row) => sum + row.leaveMinutes, 0),
    sickMinutes: rows.reduce((sum, row) => sum + row.sickMinutes, 0),
  };
}

/** `people` is not read until the sheet is written. */
export function summarySheet(edition: Edition, people: readonly FiguresRow[]): Sheet<FiguresRow> {
  const { words, range } = edition;
  const everyone = { displayName: words.total, payrollId: null };

  async function* groups(): AsyncGenerator<FiguresRow[]> {
    for (const person of people) yield [person];
    yield [sumRows(everyone, people)];
  }

  return {
    name: words.summary,
    groups: groups(),
    isBold: ({ member }) => member === everyone,
    columns: [
      ...personColumns(edition),
      { title: words.from, kind: 'date', width: 14, read: () => Date.parse(range.from) },
      { title: words.to, kind: 'date', width: 14, read: () => Date.parse(range.to) },
      ...figureColumns(edition),
      {
        title: words.shiftsToReview,
        kind: 'count',
        read: ({ totals }) => totals.shiftsToReview || null,
      },
      {
        title: words.notes,
        kind: 'text',
        width: 20,
        read: ({ totals }) => (totals.pay === null ? words.rateMissing : null),
      },
    ],
  };
}
