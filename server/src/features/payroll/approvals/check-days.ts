import type { DateRange, Instant } from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import {
  digestOf,
  jointStateOf,
  RotaCheck,
  signOffsByDay,
  signOffStateOf,
  stampOf,
  type DayStamp,
  type SignOffKind,
  type SignOffState,
} from '@attendance/domain/timesheets';
import type { CompanyRow, Queryable } from '#db';
import type { DayFigures, MemberFigures } from '../figures';
import { readSignOffs, type ReadSignOff } from './read-sign-offs';

export interface DaySignOff {
  state: SignOffState;
  last: { signOff: ReadSignOff; stamp: DayStamp } | undefined;
}

export interface CheckedDay extends Record<SignOffKind, DaySignOff> {
  day: DayFigures<PayShift>;
  /** Null until it is over. */
  stamp: DayStamp | null;
  againstRota: ReturnType<RotaCheck['checkOf']>;
}

/** Holds each person's figures against their rota and their sign-offs. */
export async function loadDayChecker(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: readonly string[],
): Promise<(figures: MemberFigures<PayShift>) => CheckedDay[]> {
  const signOffsOf = await readSignOffs(db, company.id, range, memberIds);
  const rota = new RotaCheck(wallClockOf(company.timeZone), now);

  return ({ member, days, wasThereDuring }) => {
    const theirs = signOffsOf(member.id);
    const [approved, confirmed] = (['approval', 'confirmation'] as const).map((wanted) =>
      signOffsByDay(
        theirs.filter(({ kind }) => kind === wanted),
        range,
      ),
    );
    const person = { hasRota: days.some(({ blocks }) => blocks.length > 0), wasThereDuring };
    return days.map((day, index) => {
      const stamp = day.locked || rota.isOver(day) ? stampOf(day) : null;
      const againstRota = stamp && rota.checkOf(day, person);
      const by = (last: DaySignOff['last']): DaySignOff => ({
        last,
        state: signOffStateOf(day, stamp, last?.stamp, againstRota === 'no_show'),
      });
      return {
        day,
        stamp,
        againstRota,
        approval: by(approved?.[index]),
        confirmation: by(confirmed?.[index]),
      };
    });
  };
}

export function summaryOf(
  days: readonly CheckedDay[],
): Record<SignOffKind, SignOffState> & { digest: number } {
  return {
    approval: jointStateOf(days.map(({ approval }) => approval.state)),
    confirmation: jointStateOf(days.map(({ confirmation }) => confirmation.state)),
    digest: digestOf(days.map(({ stamp }) => stamp)),
  };
}
