import { JobSums, Tally, type PayDay } from '@attendance/domain/pay';
import type { StoredSums } from '#db';
import { toStoredLine } from './stored-lines';

export function toStoredSums(days: readonly PayDay<unknown>[]): StoredSums {
  const byJob = new JobSums();
  return {
    days: days.map((day) => {
      byJob.add(day.lines);
      const tally = new Tally();
      tally.add(day);
      const { workedMinutes, overtimeMinutes, payCents, grossCents } = tally.cents();
      return [workedMinutes, overtimeMinutes, payCents, grossCents];
    }),
    lines: byJob
      .ofEachJob()
      .flatMap((byCode) => byCode.joined())
      .map((line) => toStoredLine(line, null)),
  };
}
