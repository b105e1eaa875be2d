import type { PayEffect, ReviewFix, HoursItem } from '@attendance/contract';
import type { ShiftFlag } from '@attendance/domain/shifts';
import { describeReason, useFormat, useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { flagStrings, useShiftStrings } from '../../clock/corrections';
import { strings } from './strings';

interface ItemStrings {
  /** What happened, and what else a manager needs to know of it. */
  story(item: HoursItem): { title: string; lines: string[]; warning: string | null };
  /** "End at 17:00, as scheduled" */
  fix(fix: ReviewFix): string;
  /** "8 h less, ₺1,200.00 less overtime pay" */
  cost(fix: ReviewFix): string;
}

export function useItemStrings(): ItemStrings {
  const t = useStrings(strings);
  const flagLabels = useStrings(flagStrings);
  const format = useFormat();
  const describe = useShiftStrings();
  const showsPay = useMembership().may('payroll.read');

  function earnings(effect: PayEffect): string {
    const { gross, pay } = effect;
    const overtime = overtimeEarnings(effect);
    return gross && gross !== pay ? `${overtime} · ${t.earnsInAll(format.money(gross))}` : overtime;
  }

  function overtimeEarnings({ overtimeMinutes, pay }: PayEffect): string {
    if (overtimeMinutes <= 0) return t.earnsNone;
    const length = format.duration(overtimeMinutes);
    if (!showsPay) return t.hasOvertime(length);
    return pay ? t.earns(format.money(pay), length) : t.unpriced(length);
  }

  const flagTitles = (flags: ShiftFlag[]): string[] => flags.map((flag) => flagLabels[flag].title);

  function tell(item: HoursItem): [title: string, ...lines: (string | false | null | undefined)[]] {
    if (item.kind === 'missing_rate') return [t.unpriced(format.duration(item.overtimeMinutes))];
    if (item.kind === 'shift') {
      const { shift, earns } = item;
      return [
        flagTitles(shift.flags).join(' · '),
        describe.times(shift),
        shift.endAt && earnings(earns),
      ];
    }
    const { fix, locked } = item;
    const present =
      fix?.shift && [t.now(describe.times(fix.shift)), ...flagTitles(fix.shift.flags)].join(' · ');
    const caveat = locked
      ? describeReason(format.language, 'period_locked')
      : fix?.basis === 'scheduled' && t.otherFromSchedule;
    if (item.kind === 'refused_punch')
      return [describe.edge(item.edge, item.at), t.refusal[item.refusal], present, caveat];
    const { request } = item;
    const quoted = request.reason && `“${request.reason}”`;
    return [
      describe.kindOf(request),
      present,
      t.asks(describe.askOf(request, fix?.shift?.startAt ?? item.at)),
      quoted,
      caveat,
    ];
  }

  function warningAbout(item: HoursItem): string | null {
    if (item.kind === 'missing_rate' || item.kind === 'shift') return null;
    const { fix, obstacle, related } = item;
    if (obstacle && related) return t.obstacle[obstacle](describe.times(related));
    if (!fix?.shift) return null;
    const [from, to] = [describe.day(fix.shift.startAt), describe.day(fix.startAt)];
    return from === to ? null : t.movesDay(from, to);
  }

  function label({ shift, startAt, endAt, resumedAt, basis }: ReviewFix): string {
    if (endAt && resumedAt)
      return t.takeOutBreak(describe.times({ startAt: endAt, endAt: resumedAt }));
    if (!shift && endAt) return t.addTimes(describe.times({ startAt, endAt }));
    const change =
      endAt && shift?.startAt === startAt
        ? describe.edge('end', endAt)
        : describe.edge('start', startAt);
    return basis === 'scheduled' ? t.asScheduled(change) : t.asPunched(change);
  }

  /** Overtime pay is named only where it is all that moves. */
  function payChange({ pay, gross }: PayEffect): string {
    if (gross && gross !== pay)
      return gross === '0.00'
        ? t.sameGross
        : t.gross(format.money(gross.replace('-', '')), gross.startsWith('-'));
    if (pay === null) return t.noRate;
    return pay === '0.00'
      ? t.samePay
      : t.pay(format.money(pay.replace('-', '')), pay.startsWith('-'));
  }

  function overtimeChange(minutes: number): string {
    return minutes === 0
      ? t.sameOvertime
      : t.overtime(format.duration(Math.abs(minutes)), minutes < 0);
  }

  return {
    story(item) {
      const [title, ...lines] = tell(item);
      return { title, lines: lines.flatMap((line) => line || []), warning: warningAbout(item) };
    },
    fix: label,
    cost({ basis, effect }) {
      const { workedMinutes, overtimeMinutes } = effect;
      if (basis === 'recorded') return t.recorded;
      const worked = t.worked(format.duration(Math.abs(workedMinutes)), workedMinutes < 0);
      return `${workedMinutes === 0 ? t.sameHours : worked}, ${showsPay ? payChange(effect) : overtimeChange(overtimeMinutes)}`;
    },
  };
}
