import { useClient, useSignal } from '#runtime';

export function useUnsentCount(): number {
  return useSignal(useClient().queue).waiting.length;
}
