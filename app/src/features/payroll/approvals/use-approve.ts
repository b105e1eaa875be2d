import { MAX_APPROVED_AT_ONCE, type TimesheetRow } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { useStrings } from '#i18n';
import { useAction, useWrite, type Action } from '#runtime';
import { useToast } from '#ui';
import { strings } from './strings';

type Seen = Pick<TimesheetRow, 'memberId' | 'digest'>;

/** Approves the hours as they were shown, and says so if any have changed since. */
export function useApprove(
  { from, to }: DateRange,
  onApproved?: () => void,
): Action<[readonly Seen[]]> {
  const t = useStrings(strings);
  const write = useWrite();
  const toast = useToast();
  return useAction(async (rows) => {
    const waiting = rows.map(({ memberId, digest }) => ({ memberId, digest }));
    let left = 0;
    while (waiting.length > 0) {
      const people = waiting.splice(0, MAX_APPROVED_AT_ONCE);
      left += (await write('approveTimesheets', { body: { from, to, people } })).left.length;
    }
    if (left > 0) toast(t.changedMeanwhile(left), 'error');
    else if (onApproved) onApproved();
    else toast(t.approvedPeople(rows.length));
  });
}
