import { CODE_MINUTES } from '@attendance/contract';
import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { useEffect, useRef, useState } from 'react';
import { failedWith } from '#client';
import { useFormat } from '#i18n';
import { useClient, useDraft } from '#runtime';

/** `sent_earlier`: the server mails no more for now, because the last code still works. */
export type Mailing = { is: 'slow' | 'sent' | 'sent_earlier' } | { is: 'failed'; error: unknown };

interface MailedCode {
  /** The address whose code is awaited. It outlives a reload. */
  awaitedAt: string | undefined;
  mailing: Mailing;
  /** Resolves with the outcome, or with `slow` while that is still to come. */
  request: (email: string) => Promise<Mailing>;
  giveUp: () => void;
}

/** The mail may arrive long before the server says that it has gone, so the field does not wait. */
const SHOW_FIELD_AFTER = 5 * SECOND;

export function useMailedCode(): MailedCode {
  const { api } = useClient();
  const { language } = useFormat();
  const [awaitedAt, setAwaitedAt] = useDraft<string>('sign-in', CODE_MINUTES * MINUTE);
  const [mailing, setMailing] = useState<Mailing>({ is: 'sent' });
  const latest = useRef<Promise<Mailing> | null>(null);
  useEffect(() => () => void (latest.current = null), []);

  async function request(email: string): Promise<Mailing> {
    const outcome = api.call('requestCode', { body: { email, language } }).then(
      (): Mailing => ({ is: 'sent' }),
      (error: unknown): Mailing =>
        failedWith(error, 'rate_limited') ? { is: 'sent_earlier' } : { is: 'failed', error },
    );
    latest.current = outcome;
    const soFar = await Promise.race([
      outcome,
      new Promise<Mailing>((resolve) =>
        setTimeout(() => resolve({ is: 'slow' }), SHOW_FIELD_AFTER),
      ),
    ]);
    if (latest.current !== outcome) return soFar;
    if (soFar.is === 'failed') throw soFar.error;
    setAwaitedAt(email);
    setMailing(soFar);
    void outcome.then((settled) => latest.current === outcome && setMailing(settled));
    return soFar;
  }

  function giveUp(): void {
    latest.current = null;
    setAwaitedAt(undefined);
  }

  return { awaitedAt, mailing, request, giveUp };
}
