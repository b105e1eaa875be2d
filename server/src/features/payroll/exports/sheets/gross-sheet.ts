import type { GrossPart } from '@attendance/contract';
import { sumAmounts, type Amount } from '@attendance/domain/money';
import type { GrossParts } from '../../reports';
import { titleOfItem } from '../describe-line';
import type { ExportContext } from '../export-context';
import type { Sheet } from '../xlsx/sheet';
import { hoursColumn } from './columns';

interface PartRow {
  by: string;
  name: string;
  /** Null on the part's total. */
  sum: GrossPart['byCode'][number] | null;
  amount: Amount | null;
}

/** What gross is made of: in all, in each team and in each job. `parts` is not read until the sheet is written. */
export function grossSheet({ strings, company }: ExportContext, parts: GrossParts): Sheet<PartRow> {
  const rowsOf = (by: string, name: string, byCode: GrossPart['byCode']): PartRow[] => [
    ...byCode.map((sum) => ({ by, name, sum, amount: sum.amount })),
    { by, name, sum: null, amount: sumAmounts(byCode.map(({ amount }) => amount)) },
  ];

  async function* groups(): AsyncGenerator<PartRow[]> {
    const { byCode, byTeam, byJob } = parts.present();
    yield rowsOf(strings.everyone, company.name, byCode);
    for (const team of byTeam.some(({ teamId }) => teamId) ? byTeam : [])
      yield rowsOf(strings.team, team.teamName ?? strings.noTeam, team.byCode);
    for (const job of byJob.some(({ jobId }) => jobId) ? byJob : [])
      yield rowsOf(strings.job, job.jobName ?? strings.noJob, job.byCode);
  }

  return {
    name: strings.gross,
    groups: groups(),
    isBold: ({ sum }) => !sum,
    columns: [
      { title: strings.breakdown, kind: 'text', read: ({ by }) => by },
      { title: strings.name, kind: 'text', width: 26, read: ({ name }) => name },
      {
        title: strings.paidFor,
        kind: 'text',
        width: 26,
        read: ({ sum }) => (sum ? titleOfItem(sum, strings) : strings.total),
      },
      { title: strings.payCode, kind: 'text', width: 34, read: ({ sum }) => sum?.code ?? null },
      hoursColumn(strings.hours, ({ sum }) => sum?.minutes || null),
      {
        title: `${strings.amount} (${company.currency})`,
        kind: 'decimal',
        width: 18,
        read: ({ amount }) => amount,
      },
      {
        title: strings.notes,
        kind: 'text',
        width: 20,
        read: ({ amount }) => (amount === null ? strings.rateMissing : null),
      },
    ],
  };
}
