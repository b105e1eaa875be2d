import { wallClockOf } from '@attendance/domain/time-zones';
import { companies, type Queryable } from '#db';

/** A zone's offsets take up to a tenth of a second to work out, which no punch should wait for. */
export async function learnTimeZones(db: Queryable): Promise<void> {
  const inUse = await db.selectDistinct({ timeZone: companies.timeZone }).from(companies);
  for (const { timeZone } of inUse) wallClockOf(timeZone);
}
