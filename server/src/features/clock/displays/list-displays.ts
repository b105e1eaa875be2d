import { isoOrNull } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { displays, matching, zones } from '#db';
import type { UseCase } from '../../../feature';

export const listDisplays: UseCase<'listDisplays'> = async ({ db }, { caller }) => {
  const rows = await db
    .select({ display: displays, zoneName: zones.name })
    .from(displays)
    .innerJoin(zones, matching(zones, { companyId: displays.companyId, id: displays.zoneId }))
    .where(eq(displays.companyId, caller.companyId))
    .orderBy(displays.id);
  return {
    items: rows.map(({ display, zoneName }) => ({
      ...display,
      zoneName,
      lastSeenAt: isoOrNull(display.lastSeenAt),
      pairedAt: isoOrNull(display.pairedAt),
    })),
  };
};
