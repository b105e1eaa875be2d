import type { HandEntry, PayrollGap } from '@attendance/contract';
import { fromCents } from '@attendance/domain/money';
import { LINE_KINDS, type PayItem } from '@attendance/domain/pay';
import { isCodeOf, type PayrollEntry, type PayrollLayout } from '@attendance/domain/payroll';
import type { Payee } from './read-payees';

/** What comes up while a file's rows are made: the codes that it uses, what it lacks, and what it cannot carry. */
export class FileNotes {
  readonly byHand: HandEntry[] = [];
  readonly gaps: PayrollGap[] = [];
  private readonly items = new Map<string, PayItem>();
  private readonly ownCodes: Map<string, string>;

  constructor(
    private readonly layout: PayrollLayout,
    codes: Record<string, string>,
  ) {
    this.ownCodes = new Map(Object.entries(codes));
  }

  ownCodeOf(item: PayItem): string | undefined {
    this.items.set(item.code, item);
    const own = this.ownCodes.get(item.code);
    return own && isCodeOf(this.layout, own) ? own : undefined;
  }

  /** The same where the file cannot do without one. */
  neededCodeOf(item: PayItem): string | null {
    const { code } = item;
    const isFirstUse = !this.items.has(code);
    const own = this.ownCodeOf(item);
    if (!own && isFirstUse)
      this.gaps.push({
        field: 'codes',
        code,
        reason: this.ownCodes.has(code) ? 'unfit' : 'missing',
      });
    return own ?? null;
  }

  leaveToHand(
    { memberId, employee }: Payee,
    reason: HandEntry['reason'],
    entries: PayrollEntry[],
  ): void {
    for (const { item, minutes, cents } of entries)
      this.byHand.push({ ...item, memberId, employee, reason, minutes, amount: fromCents(cents) });
  }

  itemsInUse(): PayItem[] {
    const placeOf = ({ kind }: PayItem): number => LINE_KINDS.indexOf(kind);
    return [...this.items.values()].sort(
      (a, b) => placeOf(a) - placeOf(b) || (a.code < b.code ? -1 : 1),
    );
  }
}
