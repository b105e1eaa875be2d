import { earliestFirst } from '@attendance/domain/schedules';
import { matching, scheduleExceptions } from '#db';
import type { UseCase } from '../../../feature';
import { watch } from '../../identity/writes';
import { daySubject } from '../../terms/dated-terms';
import { changeSchedules } from '../schedules';

export const changeDay: UseCase<'changeDay'> = (services, request) => {
  const { id: memberId, date } = request.params;
  const { trimOverlaps } = request.body;
  const day = { companyId: request.caller.companyId, memberId, date };
  const blocks = request.body.blocks && earliestFirst(request.body.blocks);
  const reach = {
    from: date,
    to: date,
    memberIds: [memberId],
    subjects: [daySubject(date)],
    trimOverlaps,
  };
  return changeSchedules(services, request, reach, async (tx) => {
    await watch(tx, 'day', scheduleExceptions, matching(scheduleExceptions, day));
    if (blocks)
      await tx
        .insert(scheduleExceptions)
        .values({ ...day, blocks })
        .onDuplicateKeyUpdate({ set: { blocks } });
    else await tx.delete(scheduleExceptions).where(matching(scheduleExceptions, day));
  });
};
