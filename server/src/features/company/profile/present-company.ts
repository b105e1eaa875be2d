import type { Company } from '@attendance/contract';
import { DAY, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow } from '#db';

const OFFSETS_AHEAD = 2 * 366 * DAY;

export function presentCompany(company: CompanyRow, now: Instant): Company {
  const utcOffsets = wallClockOf(company.timeZone).offsets.filter(
    ({ since }) => since < now + OFFSETS_AHEAD,
  );
  return { ...company, payCycles: company.payCycles ?? [], utcOffsets };
}
