import type { ChangedLine } from '@attendance/contract';
import type { LineChange } from '@attendance/domain/timesheets';

export function presentChange({ first: { item, job }, before, after }: LineChange): ChangedLine {
  return { ...item, jobName: job?.name ?? null, before, after };
}
