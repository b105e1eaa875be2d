import { MAX_APPROVED_AT_ONCE, type TimesheetRow } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useWrite, type Action } from '#runtime';
import { useConfirm, useToast } from '#ui';
import { strings } from './strings';
import type { Timesheets } from './use-timesheets';

type Seen = Pick<TimesheetRow, 'memberId' | 'digest'>;

/**
 * Approves the hours as they were shown, and says so if any have changed since. With `unlisted` it
 * asks first, and approves those beyond the page too.
 */
export function useApprove(
  { from, to }: DateRange,
  onApproved?: () => void,
): Action<[rows: readonly Seen[], unlisted?: Timesheets['unlisted']]> {
  const t = useStrings(strings);
  const write = useWrite();
  const toast = useToast();
  const confirm = useConfirm();
  const { api } = useClient();
  const { decimal } = useFormat();
  return useAction(async (rows, unlisted) => {
    const waiting = rows.map(({ memberId, digest }) => ({ memberId, digest }));
    if (unlisted) {
      const shown = new Set(rows.map(({ memberId }) => memberId));
      const { items } = await api.call('listReadyTimesheets', { query: { from, to, ...unlisted } });
      for (const person of items) if (!shown.has(person.memberId)) waiting.push(person);
      const question = {
        title: t.approveAll(decimal(waiting.length)),
        body: t.notAllShown(decimal(waiting.length - rows.length)),
        action: t.approveThem,
      };
      if (!(await confirm(question))) return;
    }
    const count = waiting.length;
    let left = 0;
    while (waiting.length > 0) {
      const people = waiting.splice(0, MAX_APPROVED_AT_ONCE);
      left += (await write('approveTimesheets', { body: { from, to, people } })).left.length;
    }
    if (left > 0) toast(t.changedMeanwhile(left), 'error');
    else if (onApproved) onApproved();
    else toast(t.approvedPeople(count));
  });
}
