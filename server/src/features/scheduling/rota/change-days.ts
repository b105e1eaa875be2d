import { earliestFirst } from '@attendance/domain/schedules';
import type { UseCase } from '../../../feature';
import { daySubject } from '../../terms/dated-terms';
import { assertPlaces, changeSchedules, putDays } from '../schedules';

export const changeDay: UseCase<'changeDay'> = (services, request) => {
  const { id: memberId, date } = request.params;
  const { trimOverlaps } = request.body;
  const { companyId } = request.caller;
  const blocks = request.body.blocks && earliestFirst(request.body.blocks);
  const reach = {
    from: date,
    to: date,
    memberIds: [memberId],
    subjects: [daySubject(date)],
    trimOverlaps,
  };
  return changeSchedules(services, request, reach, async (tx) => {
    await assertPlaces(tx, companyId, blocks ?? []);
    await putDays(tx, companyId, [{ memberId, date, blocks }]);
  });
};
