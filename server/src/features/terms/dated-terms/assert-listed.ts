import type { Dated, LocalDate } from '@attendance/domain/calendar';
import { found } from '../../../refusal';

/** An entry that is replaced or removed must be there. */
export function assertListed(rows: readonly Dated[], from: LocalDate | undefined): void {
  if (from) found(rows.filter((row) => row.from === from));
}
