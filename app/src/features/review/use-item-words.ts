import type { PayEffect, ReviewFix, ReviewItem } from '@attendance/contract';
import { useFormat, useStrings } from '../../i18n';
import { flagStrings, useShiftWords } from '../corrections';
import { strings } from './strings';

interface ItemWords {
  /** What happened, and what else a manager needs to know of it. */
  story(item: ReviewItem): { title: string; lines: string[] };
  /** "End at 17:00, as scheduled" */
  fix(fix: ReviewFix): string;
  /** "Hours −8 h, overtime pay −₺1,200.00" */
  cost(fix: ReviewFix): string;
}

export function useItemWords(): ItemWords {
  const t = useStrings(strings);
  const flagWords = useStrings(flagStrings);
  const format = useFormat();
  const words = useShiftWords();

  function earnings({ overtimeMinutes, pay }: PayEffect): string {
    if (overtimeMinutes <= 0) return t.earnsNone;
    const length = format.duration(overtimeMinutes);
    return pay ? t.earns(format.money(pay), length) : t.unpriced(length);
  }

  function tell(item: ReviewItem): [title: string, ...lines: (string | null | undefined)[]] {
    if (item.kind === 'missing_rate') return [t.unpriced(format.duration(item.overtimeMinutes))];
    if (item.kind === 'shift') {
      const flags = item.shift.flags.map((flag) => flagWords[flag].title);
      return [flags.join(' · '), words.times(item.shift), item.shift.endAt && earnings(item.earns)];
    }
    const present = item.fix?.shift && t.now(words.times(item.fix.shift));
    if (item.kind === 'refused_punch')
      return [words.edge(item.edge, item.at), t.refusal[item.refusal], present];
    const { request } = item;
    const quoted = request.reason && `“${request.reason}”`;
    return [words.kindOf(request), present, t.asks(words.askOf(request)), quoted];
  }

  function change({ shift, startAt, endAt }: ReviewFix): string {
    if (!endAt || (shift && shift.startAt !== startAt)) return words.edge('start', startAt);
    return shift ? words.edge('end', endAt) : t.addTimes(words.times({ startAt, endAt }));
  }

  function payChange(pay: string | null): string {
    if (pay === null) return t.noRate;
    if (pay === '0.00') return t.samePay;
    return t.pay(`${pay.startsWith('-') ? '' : '+'}${format.money(pay)}`);
  }

  return {
    story(item) {
      const [title, ...lines] = tell(item);
      return { title, lines: lines.flatMap((line) => line ?? []) };
    },
    fix: (fix) => (fix.basis === 'scheduled' ? t.asScheduled : t.asPunched)(change(fix)),
    cost({ basis, effect: { workedMinutes, pay } }) {
      if (basis === 'recorded') return t.recorded;
      const worked = `${workedMinutes < 0 ? '−' : '+'}${format.duration(Math.abs(workedMinutes))}`;
      return `${t.worked(worked)}, ${payChange(pay)}`;
    },
  };
}
