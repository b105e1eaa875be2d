import type { Report } from '@attendance/contract';
import { LineSums, type PayDay } from '@attendance/domain/pay';

/** What gross is made of, added up day by day. */
export class GrossParts {
  private readonly byCode = new LineSums();
  private readonly byJob = new LineSums();

  add({ lines }: PayDay<unknown>): void {
    for (const line of lines) {
      this.byCode.add(line.item.code, line);
      this.byJob.add(line.job?.id, line);
    }
  }

  present(): Pick<Report, 'byCode' | 'byJob'> {
    return {
      byCode: this.byCode.list().map(({ first, ...sum }) => ({ ...first.item, ...sum })),
      byJob: this.byJob.list().map(({ first: { job }, ...sum }) => ({
        ...sum,
        jobId: job?.id ?? null,
        jobName: job?.name ?? null,
      })),
    };
  }
}
