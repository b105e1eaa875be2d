import { useClient, useSignal } from '#runtime';

/** As it stands on this device, which may be ahead of the server. */
export function useConsent(): boolean {
  return useSignal(useClient().work)?.consent ?? false;
}
