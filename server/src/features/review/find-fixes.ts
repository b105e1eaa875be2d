import type { Instant } from '@attendance/domain/calendar';
import { fixForPunch, fixForShift, type Evidence, type Fix } from '@attendance/domain/corrections';
import type { CompanyRow, Queryable } from '../../db';
import { fixForRequest, gatherEvidence, loosePunch } from '../corrections';
import { isLockedAt } from '../shifts';
import { inBatches } from './in-batches';
import type { Matter } from './read-matters';

export type Case = Matter & {
  locked: boolean;
  fix: Fix | null;
  /** The stored shift that the fix would change. */
  target: Evidence['shifts'][number] | null;
};

/** Gives each matter its likely fix, oldest first. */
export async function findFixes(
  db: Queryable,
  company: CompanyRow,
  matters: readonly Matter[],
  now: Instant,
): Promise<Case[]> {
  const cases: Case[] = [];
  for (const batch of inBatches(matters)) {
    const evidenceFor = await gatherEvidence(db, company, batch, now);
    cases.push(...batch.map((matter) => caseOf(company, matter, evidenceFor(matter))));
  }
  return cases;
}

function caseOf(company: CompanyRow, matter: Matter, evidence: Evidence): Case {
  const fix = likelyFix(matter, evidence);
  const own = 'shift' in matter ? matter.shift : null;
  const target = [own, ...evidence.shifts].find((shift) => shift?.id === fix?.shiftId) ?? null;
  // A punch on the first unlocked morning may be about a night that began the day before.
  const locked = [matter.at, fix?.startAt, target?.startAt].some(
    (at) => at !== undefined && isLockedAt(company, matter, at),
  );
  return { ...matter, locked, ...(locked ? { fix: null, target: null } : { fix, target }) };
}

function likelyFix(matter: Matter, evidence: Evidence): Fix | null {
  if (matter.kind === 'shift') return fixForShift(matter.shift, evidence);
  if (matter.kind === 'request') return fixForRequest(matter.request, matter.shift, evidence);
  return fixForPunch(loosePunch(matter.details.punch, matter.at), evidence);
}
