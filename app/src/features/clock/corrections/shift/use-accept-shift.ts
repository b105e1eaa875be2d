import { useStrings } from '#i18n';
import { useClient } from '#runtime';
import { shiftStrings } from './strings';

/** Reviewing a shift without new times: its button's label, its reason, and the call. */
export function useAcceptShift(): {
  label: string;
  reason: string;
  accept: (id: string) => Promise<unknown>;
} {
  const { accept: label, acceptedReason: reason } = useStrings(shiftStrings);
  const { api } = useClient();
  return {
    label,
    reason,
    accept: (id) => api.call('correctShift', { params: { id }, body: { reason } }),
  };
}
