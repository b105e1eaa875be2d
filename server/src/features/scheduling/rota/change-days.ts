import { rangeOf } from '@attendance/contract';
import { datesIn, type DateRange } from '@attendance/domain/calendar';
import { earliestFirst, type DayException } from '@attendance/domain/schedules';
import { and, between, isNull } from 'drizzle-orm';
import { matching, scheduleExceptions, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { daySubject, type TermsChange } from '../../terms/dated-terms';
import { watch } from '../../identity/writes';
import { changeSchedules } from '../schedules';

function daysOf(memberId: string, range: DateRange): TermsChange & DateRange {
  return { ...range, memberIds: [memberId], subjects: datesIn(range).map(daySubject) };
}

export const changeDay: UseCase<'changeDay'> = (services, request) => {
  const { caller, params, body } = request;
  const { companyId } = caller;
  const { id: memberId, date } = params;
  const range = { from: date, to: date };
  const blocks = body.blocks && earliestFirst(body.blocks);

  const reach = { ...daysOf(memberId, range), trimOverlaps: body.trimOverlaps };
  return changeSchedules(services, request, reach, (tx) =>
    putExceptions(tx, { companyId, memberId }, range, { blocks }),
  );
};

export const setAbsence: UseCase<'setAbsence'> = (services, request) => {
  const { caller, params, body } = request;
  const range = rangeOf(body);
  const member = { companyId: caller.companyId, memberId: params.id };
  return changeSchedules(services, request, daysOf(params.id, range), (tx) =>
    putExceptions(tx, member, range, { absence: body.kind }),
  );
};

async function putExceptions(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  range: DateRange,
  change: Pick<DayException, 'blocks'> | Pick<DayException, 'absence'>,
): Promise<void> {
  const isReached = matching(
    scheduleExceptions,
    { companyId, memberId },
    between(scheduleExceptions.date, range.from, range.to),
  );
  await watch(tx, 'day', scheduleExceptions, isReached);
  await tx
    .insert(scheduleExceptions)
    .values(datesIn(range).map((date) => ({ companyId, memberId, date, ...change })))
    .onDuplicateKeyUpdate({ set: change });
  await tx
    .delete(scheduleExceptions)
    .where(and(isReached, isNull(scheduleExceptions.blocks), isNull(scheduleExceptions.absence)));
}
