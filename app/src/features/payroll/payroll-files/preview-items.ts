import type { HandEntry, PayrollGap, PayrollPreview, PreviewedPerson } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';

export type PreviewItem = { key: string } & (
  | { kind: 'byHand'; entry: HandEntry | null }
  | { kind: 'person'; person: PreviewedPerson; gap?: PayrollGap }
  | { kind: 'titles' | 'totals' }
);

/** What must be entered by hand, under its heading, and then the file, with those who hold it up first. */
export function previewItemsOf(
  { byHand, people, gaps, columns }: PayrollPreview,
  sought: string,
  isTable: boolean,
): PreviewItem[] {
  const gapOf = new Map(gaps.map((gap) => [gap.memberId, gap]));
  const found = filterByText(
    people.map((person, index) => ({
      kind: 'person' as const,
      key: `person ${index}`,
      person,
      gap: gapOf.get(person.memberId),
    })),
    sought,
    ({ person }) => `${person.employee} ${person.payrollId ?? ''}`,
  );
  const items: PreviewItem[] = (byHand.length > 0 ? [null, ...byHand] : []).map((entry, index) => ({
    kind: 'byHand',
    key: `hand ${index}`,
    entry,
  }));
  if (found.length === 0) return items;
  if (isTable) items.push({ kind: 'titles', key: 'titles' });
  if (!sought && columns.some(({ total }) => total)) items.push({ kind: 'totals', key: 'totals' });
  return items.concat(
    found.filter(({ gap }) => gap),
    found.filter(({ gap }) => !gap),
  );
}
