import type { CompanyLeaveType } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { absenceKindOf } from '@attendance/domain/schedules';
import { useAction, useWrite, type Action } from '#runtime';
import { offerCover } from '../open-shifts';

export interface DayToMark {
  memberId: string;
  date: LocalDate;
  /** The day's, where the screen knows it. */
  revision: number | undefined;
  onMarked?: () => void;
}

export function useMarkAsLeave({
  memberId,
  date,
  revision,
  onMarked,
}: DayToMark): Action<[CompanyLeaveType]> {
  const write = useWrite();
  return useAction(async (type: CompanyLeaveType) => {
    const body = { from: date, to: date, kind: absenceKindOf(type), typeId: type.id };
    await write('setAbsence', { params: { id: memberId }, body, revision });
    onMarked?.();
    offerCover({ memberId, from: date, to: date });
  });
}
