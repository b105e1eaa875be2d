import { addDays, type LocalDate } from '@attendance/domain/calendar';
import type { BalancePoint, BalanceTerms } from '@attendance/domain/leave';
import { and, eq, lte, max } from 'drizzle-orm';
import {
  balanceSettings,
  inList,
  lockedBalances,
  matching,
  ownYearlyDays,
  prepared,
  type BalanceSettingRow,
  type CompanyRow,
  type Queryable,
  type Slots,
} from '#db';
import { groupByMember } from '../../../lib/group-by';
import { hashToken } from '../../../lib/secrets';
import type { AccruingType } from '../../terms/leave-types';
import type { AccountHolder } from './read-holders';

/** One person's balance of one type. */
export interface LeaveAccount extends BalanceTerms {
  typeId: string;
  settings: BalanceSettingRow[];
  /** The latest point that it can be worked out from. */
  known?: BalancePoint;
}

type People = Slots<'companyId' | 'memberIds'>;

const readSettings = prepared((db, { companyId, memberIds }: People) =>
  db
    .select()
    .from(balanceSettings)
    .where(matching(balanceSettings, { companyId }, inList(balanceSettings.memberId, memberIds)))
    .orderBy(balanceSettings.on),
);

const readOwnDays = prepared((db, { companyId, memberIds }: People) =>
  db
    .select()
    .from(ownYearlyDays)
    .where(matching(ownYearlyDays, { companyId }, inList(ownYearlyDays.memberId, memberIds)))
    .orderBy(ownYearlyDays.from),
);

const readLocked = prepared((db, { companyId, memberIds, upTo }: People & Slots<'upTo'>) => {
  const { memberId, date, byType } = lockedBalances;
  const latest = db
    .select({ date: max(date) })
    .from(lockedBalances)
    .where(and(eq(lockedBalances.companyId, companyId), lte(date, upTo)));
  return db
    .select({ memberId, date, byType })
    .from(lockedBalances)
    .where(matching(lockedBalances, { companyId, date: latest }, inList(memberId, memberIds)));
});

/** @param upTo No account is known for a later date. */
export async function loadAccounts(
  db: Queryable,
  { id: companyId, lockedThrough }: CompanyRow,
  holders: readonly AccountHolder[],
  types: readonly AccruingType[],
  upTo: LocalDate,
): Promise<(holder: AccountHolder) => LeaveAccount[]> {
  if (types.length === 0) return () => [];
  const people = { companyId, memberIds: holders.map(({ id }) => id) };
  const [settingsOf, ownDaysOf, lockedOf] = await Promise.all([
    readSettings(db, people).then(groupByMember),
    readOwnDays(db, people).then(groupByMember),
    lockedThrough
      ? readLocked(db, { ...people, upTo: upTo < lockedThrough ? upTo : lockedThrough }).then(
          groupByMember,
        )
      : null,
  ]);

  return ({ id, hiredOn, leftOn }) =>
    types.map(({ id: typeId, code, accrual }) => {
      const ofType = <Row extends { typeId: string }>(rows: Row[] = []): Row[] =>
        rows.filter((row) => row.typeId === typeId);
      const account: LeaveAccount = {
        typeId,
        code,
        accrual,
        hiredOn,
        leftOn,
        settings: ofType(settingsOf.get(id)),
        ownDays: ofType(ownDaysOf.get(id)),
      };
      const [locked] = lockedOf?.get(id) ?? [];
      const stored = locked?.byType[typeId];
      if (locked && stored?.basis === basisOf(account, locked.date))
        account.known = { date: locked.date, balance: stored.balance };
      // Whatever a balance was before it was set, the setting replaces it.
      const setOn = account.settings.findLast(({ on }) => on <= upTo)?.on;
      if (setOn && setOn > (account.known?.date ?? ''))
        account.known = { date: addDays(setOn, -1), balance: 0 };
      return account;
    });
}

/** A digest of all that a balance on a date depends on, apart from the days up to it. */
export function basisOf(
  { accrual, hiredOn, leftOn, settings, ownDays }: BalanceTerms,
  date: LocalDate,
): string {
  const terms = [
    accrual,
    hiredOn,
    leftOn && leftOn < date ? leftOn : null,
    settings.flatMap(({ on, balance }) => (on <= date ? [on, balance] : [])),
    ownDays.flatMap(({ from, days }) => (from <= date ? [from, days] : [])),
  ];
  return hashToken(JSON.stringify(terms)).slice(0, 16);
}

export const needsHireDate = ({ accrual, hiredOn }: BalanceTerms): boolean =>
  accrual.kind === 'yearly' && !hiredOn;
