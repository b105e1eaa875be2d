import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import {
  alerts,
  companies,
  issues,
  matching,
  members,
  shifts,
  zones,
  type AlertRow,
  type Database,
} from '#db';

/** An alert with the names behind its ids, as they are now. */
export interface NamedAlert extends AlertRow {
  memberName: string | null;
  colleagueName: string | null;
  zoneName: string | undefined;
  issueTitle: string | undefined;
  shiftStartAt: number | null;
  timeZone: string;
}

/** Oldest first. */
export async function readAlerts(
  db: Database,
  companyIds: string[],
  ids: string[],
): Promise<NamedAlert[]> {
  const rows = await db
    .select({
      ...getTableColumns(alerts),
      memberName: members.displayName,
      shiftStartAt: shifts.startAt,
      timeZone: companies.timeZone,
    })
    .from(alerts)
    .innerJoin(companies, eq(companies.id, alerts.companyId))
    .leftJoin(members, matching(members, { companyId: alerts.companyId, id: alerts.memberId }))
    .leftJoin(shifts, matching(shifts, { companyId: alerts.companyId, id: alerts.shiftId }))
    .where(and(inArray(alerts.companyId, companyIds), inArray(alerts.id, ids)))
    .orderBy(alerts.id);

  const zoneIds = rows.flatMap(({ details }) => details.zoneId ?? []);
  const named = await db
    .select({ id: zones.id, name: zones.name })
    .from(zones)
    .where(and(inArray(zones.companyId, companyIds), inArray(zones.id, zoneIds)));
  const issueIds = rows.flatMap(({ details }) => details.issueId ?? []);
  const titled =
    issueIds.length === 0
      ? []
      : await db
          .select({ id: issues.id, title: issues.title })
          .from(issues)
          .where(and(inArray(issues.companyId, companyIds), inArray(issues.id, issueIds)));
  const colleagueIds = rows.flatMap(({ details }) => details.colleagueId ?? []);
  const colleagues =
    colleagueIds.length === 0
      ? []
      : await db
          .select({ id: members.id, name: members.displayName })
          .from(members)
          .where(and(inArray(members.companyId, companyIds), inArray(members.id, colleagueIds)));
  return rows.map((row) => ({
    ...row,
    colleagueName: colleagues.find(({ id }) => id === row.details.colleagueId)?.name ?? null,
    zoneName: named.find(({ id }) => id === row.details.zoneId)?.name,
    issueTitle: titled.find(({ id }) => id === row.details.issueId)?.title,
  }));
}
