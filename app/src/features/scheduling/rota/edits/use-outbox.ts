import { useEffect } from 'react';
import type { Client } from '#client';
import { translated, useStrings } from '#i18n';
import { useClient, useMembership } from '#runtime';
import { useToast } from '#ui';
import { Outbox } from './outbox';

const outboxes = new WeakMap<Client, Map<string, Outbox>>();

export function useOutbox(): Outbox {
  const client = useClient();
  const { memberId } = useMembership();
  const byMember = outboxes.get(client) ?? new Map<string, Outbox>();
  const outbox = byMember.get(memberId) ?? new Outbox(client, memberId);
  outboxes.set(client, byMember.set(memberId, outbox));
  return outbox;
}

const strings = translated({
  en: {
    refused: "A change to the rota wasn't saved",
    where: 'The Rota screen says which, and why.',
  },
  tr: { refused: 'Çizelgedeki bir değişiklik kaydedilmedi', where: 'Ayrıntısı Çizelge ekranında.' },
});

/** Those whose refusals are in sight already. */
export const watchedOutboxes = new WeakSet<Outbox>();

/** Sends what an earlier visit left, and tells of a refusal, whichever screen is open. */
export function OutboxCompanion(): null {
  const t = useStrings(strings);
  const toast = useToast();
  const outbox = useOutbox();
  useEffect(() => {
    void outbox.flush();
    let known = 0;
    return outbox.state.subscribe(() => {
      const count = outbox.state.get().steps.filter(({ refusal }) => refusal).length;
      if (count > known && !watchedOutboxes.has(outbox)) toast(t.refused, 'error', t.where);
      known = count;
    });
  }, [outbox, toast, t]);
  return null;
}
