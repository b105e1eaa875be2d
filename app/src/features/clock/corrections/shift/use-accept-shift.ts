import type { Shift } from '@attendance/contract';
import { useStrings } from '#i18n';
import { useWrite } from '#runtime';
import { shiftStrings } from './strings';

/** Reviewing a shift without new times: its button's label, its reason, and the call. */
export function useAcceptShift(): {
  label: string;
  reason: string;
  accept: (shift: Pick<Shift, 'id' | 'revision'>) => Promise<unknown>;
} {
  const { accept: label, acceptedReason: reason } = useStrings(shiftStrings);
  const write = useWrite();
  return {
    label,
    reason,
    accept: ({ id, revision }) =>
      write('correctShift', { params: { id }, body: { reason }, revision }),
  };
}
