import { MAX_UNAVAILABILITY } from '@attendance/contract';
import { LATEST_DATE } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { gte } from 'drizzle-orm';
import { matching, newId, readCompany, unavailability, type UnavailabilityRow } from '#db';
import type { UseCase } from '../../../feature';
import { found, invalidInput, Refusal } from '../../../refusal';
import { assertInReach, lockMember, memberInView } from '../../company/memberships';
import { record, recordRows, writeOnce, type AuditedRow } from '../../identity/writes';
import { presentUnavailability } from './list-unavailability';

export const addUnavailability: UseCase<'addUnavailability'> = async (services, request) => ({
  id: await writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const now = services.clock();
    const member = await memberInView(tx, caller, body.memberId);
    await lockMember(tx, member);
    const today = wallClockOf((await readCompany(tx, caller.companyId)).timeZone).dateAt(now);
    const { weekdays, from = today, to = weekdays ? LATEST_DATE : from } = body;
    if (to < today)
      throw invalidInput({ field: 'to', reason: 'days_passed', message: 'These days have passed' });
    const isStanding = matching(unavailability, member, gte(unavailability.to, today));
    if ((await tx.$count(unavailability, isStanding)) >= MAX_UNAVAILABILITY)
      throw new Refusal('too_much_unavailability');

    const row = {
      ...member,
      id: newId(now),
      from,
      to,
      weekdays: weekdays ? [...new Set(weekdays)].sort((a, b) => a - b) : null,
      start: body.start ?? null,
      end: body.end ?? null,
      note: body.note ?? null,
    };
    await tx.insert(unavailability).values(row);
    record(tx, 'unavailability', audited(row));
    return row.id;
  }),
});

export const removeUnavailability: UseCase<'removeUnavailability'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, params } = request;
    const isIt = matching(unavailability, { companyId: caller.companyId, id: params.id });
    const row = found(await tx.select().from(unavailability).where(isIt).for('update'));
    assertInReach(caller, row.memberId);
    await tx.delete(unavailability).where(isIt);
    recordRows(tx, 'unavailability', { key: ['id'], before: [audited(row)], after: [] });
  });

/** The note is no audited field, so the log never has it. */
const audited = (row: UnavailabilityRow): AuditedRow => ({ ...row, ...presentUnavailability(row) });
