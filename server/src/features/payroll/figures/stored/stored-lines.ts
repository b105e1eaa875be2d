import { timeRateOf, type Amount, type TimeRate } from '@attendance/domain/money';
import { payItemOf, type PayItem, type PayLine } from '@attendance/domain/pay';
import type { StoredLine } from '#db';

/**
 * Left out where they are the usual. They are whole, but V8 may hold them as floats, and unless they
 * are rounded it recompiles whatever stores them hundreds of times in one lock.
 */
export function minutesUnless(usual: number, minutes: number): number | undefined {
  return minutes === usual ? undefined : Math.round(minutes);
}

export function toStoredLine(line: PayLine, hourlyRate: Amount | null): StoredLine {
  const { kind, code, factor, name, rule } = line.item;
  const { amount: rate = null, hours } = line.rate ?? {};
  return {
    kind,
    code: code === kind ? undefined : code,
    factor: rule || factor.decimal === '1' ? undefined : factor.decimal,
    name: name ?? undefined,
    rule: rule ?? undefined,
    job: line.job ?? undefined,
    minutes: minutesUnless(line.workedMinutes, line.minutes),
    workedMinutes: minutesUnless(0, line.workedMinutes),
    rate: rate === hourlyRate ? undefined : rate,
    rateHours: hours ?? undefined,
    cents: line.cents ?? undefined,
    unpriced: line.unpriced ?? undefined,
    basis: line.basis ?? undefined,
  };
}

/** A report's lines share a few items, and each person's follow one another at one rate. */
export function storedLineReader(): (line: StoredLine, hourlyRate: Amount | null) => PayLine {
  const lastItems = new Map<string, PayItem>();
  let lastRate: TimeRate | undefined;

  function itemOf(line: StoredLine): PayItem {
    const { kind, code = kind, name = null, rule, factor = rule?.mult ?? '1' } = line;
    const last = lastItems.get(code);
    const isSame = last?.kind === kind && last.name === name && last.factor.decimal === factor;
    if (isSame && last.rule?.roundUpMinutes === rule?.roundUpMinutes) return last;
    const item = { ...payItemOf(line), code };
    lastItems.set(code, item);
    return item;
  }

  function rateOf(amount: Amount | null, hours: string | null): TimeRate | null {
    if (amount === null) return null;
    if (lastRate?.amount !== amount || lastRate.hours !== hours)
      lastRate = timeRateOf(amount, hours);
    return lastRate;
  }

  return (line, hourlyRate) => {
    const { workedMinutes = 0, rate = hourlyRate, rateHours = null } = line;
    return {
      item: itemOf(line),
      job: line.job ?? null,
      minutes: line.minutes ?? workedMinutes,
      workedMinutes,
      rate: rateOf(rate, rateHours),
      cents: line.cents ?? null,
      unpriced: line.unpriced ?? null,
      basis: line.basis ?? null,
    };
  };
}
