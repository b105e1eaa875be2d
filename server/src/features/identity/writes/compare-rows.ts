import { isDeepStrictEqual } from 'node:util';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import type { BeforeAndAfter } from '#db';
import { groupBy } from '../../../lib/group-by';
import { paced } from '../../../pacing/paced';
import { AUDITED_FIELDS, type AuditedField } from './audited-fields';

export interface AuditedRow extends Partial<Record<AuditedField, unknown>> {
  companyId: string;
  memberId?: string | null;
  id?: string;
  from?: LocalDate;
  date?: LocalDate;
}

export type RowKey = readonly (keyof AuditedRow)[];

export interface Difference extends BeforeAndAfter {
  row: AuditedRow;
}

const FIELDS = Object.keys(AUDITED_FIELDS) as AuditedField[];

/** They tell one record from another, so they are kept even where they did not change. */
const IDENTIFYING: RowKey = ['name', 'from', 'date', 'jobId', 'patternId', 'startAt', 'endAt'];

export const keyOfRow = (row: AuditedRow, key: RowKey): string =>
  key.map((name) => String(row[name])).join();

/** Rows whose key has `from` are dated terms. Those whose key has `date` are days, and a run of like changes is one. */
export async function compareRows(
  key: RowKey,
  before: readonly AuditedRow[],
  after: readonly AuditedRow[],
): Promise<Difference[]> {
  const ownerKey = key.filter((name) => name !== 'from' && name !== 'date');
  const wereOf = groupBy(before, (row) => keyOfRow(row, ownerKey));
  const areOf = groupBy(after, (row) => keyOfRow(row, ownerKey));
  const compare = key.includes('from')
    ? compareTerms
    : key.includes('date')
      ? compareDays
      : compareRecord;
  const differences: Difference[] = [];
  for await (const owner of paced(new Set([...wereOf.keys(), ...areOf.keys()])))
    differences.push(...compare(wereOf.get(owner) ?? [], areOf.get(owner) ?? []));
  return differences;
}

function compareRecord([was]: AuditedRow[], [is]: AuditedRow[]): Difference[] {
  return was && is && changedFields(was, is).length === 0 ? [] : differenceOf(was, is);
}

function compareDays(were: AuditedRow[], are: AuditedRow[]): Difference[] {
  const wereOn = groupBy(were, ({ date }) => date);
  const areOn = groupBy(are, ({ date }) => date);
  const undated = ({ before, after }: Difference): unknown =>
    [before, after].map((side) => ({ ...side, date: null, lastDate: null }));

  const runs: (Difference & { next: LocalDate })[] = [];
  for (const date of new Set([...were, ...are].flatMap((row) => row.date ?? []).sort())) {
    const [day] = compareRecord(wereOn.get(date) ?? [], areOn.get(date) ?? []);
    if (!day) continue;
    const run = runs.at(-1);
    const next = addDays(date, 1);
    if (run?.next === date && isDeepStrictEqual(undated(run), undated(day))) {
      run.next = next;
      for (const side of [run.before, run.after]) if (side) side.lastDate = date;
    } else runs.push({ ...day, next });
  }
  return runs;
}

/** An entry that comes or goes is compared with the one that holds on its date without it. */
function compareTerms(were: AuditedRow[], are: AuditedRow[]): Difference[] {
  const on = (rows: AuditedRow[], from?: LocalDate): AuditedRow[] =>
    rows.filter((row) => row.from === from);
  const gone = were.filter(({ from }) => on(are, from).length === 0);
  const come = are.filter(({ from }) => on(were, from).length === 0);
  const isMove = gone.length === 1 && come.length === 1;
  return [
    ...(isMove ? [] : gone.flatMap((row) => differenceOf(row, holdingOn(are, row)))),
    ...are.flatMap((row) =>
      come.includes(row)
        ? differenceOf(isMove ? gone[0] : holdingOn(were, row), row)
        : compareRecord(on(were, row.from), [row]),
    ),
  ];
}

function holdingOn(rows: AuditedRow[], { from = '' }: AuditedRow): AuditedRow | undefined {
  const latest = rows
    .flatMap((row) => (row.from && row.from < from ? row.from : []))
    .sort()
    .at(-1);
  const holding = rows.find((row) => row.from === latest);
  return holding && { ...holding, from };
}

function changedFields(was: AuditedRow, is: AuditedRow): AuditedField[] {
  // As JSON, since a value that was read back has lost its undefined fields.
  return FIELDS.filter(
    (name) =>
      was[name] !== is[name] &&
      JSON.stringify(was[name] ?? null) !== JSON.stringify(is[name] ?? null),
  );
}

function differenceOf(was?: AuditedRow, is?: AuditedRow): Difference[] {
  const row = is ?? was;
  if (!row) return [];
  const changed = was && is ? changedFields(was, is) : [];
  const isWhole = changed.every((name) => name === 'from');
  const kept = FIELDS.filter(
    (name) =>
      changed.includes(name) ||
      ((row[name] ?? false) !== false && (isWhole || IDENTIFYING.includes(name))),
  );
  const valuesOf = (side?: AuditedRow): BeforeAndAfter['after'] =>
    side ? Object.fromEntries(kept.map((name) => [name, side[name] ?? null])) : null;
  return [{ row, before: valuesOf(was), after: valuesOf(is) }];
}
