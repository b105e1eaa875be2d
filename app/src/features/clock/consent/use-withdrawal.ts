import { useStrings } from '#i18n';
import { useAction, useClient, type Action } from '#runtime';
import { useToast } from '#ui';
import { strings } from './strings';

export function useWithdrawal(): Action<[]> {
  const t = useStrings(strings);
  const client = useClient();
  const toast = useToast();
  return useAction(async () => {
    await client.setConsent(false);
    toast(t.withdrawn);
  });
}
