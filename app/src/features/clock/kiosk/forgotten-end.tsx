import { toIso, type Instant } from '@attendance/domain/calendar';
import { momentIn, type LooseEnd } from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useClient, useWhen } from '#runtime';
import { Heading, Text, useToast } from '#ui';
import { ActualEndForm, looseEndStrings } from '../loose-ends';
import { strings } from './strings';

interface ForgottenEndProps {
  end: LooseEnd;
  memberId: string;
  pin: string;
  onDone: () => void;
}

/** Someone who puts it off is asked again at their next start. */
export function ForgottenEnd({ end, memberId, pin, onDone }: ForgottenEndProps): ReactNode {
  const t = useStrings(looseEndStrings);
  const { later } = useStrings(strings);
  const { api, device } = useClient();
  const when = useWhen();
  const toast = useToast();

  async function send(endAt: Instant): Promise<void> {
    const times = { during: toIso(momentIn(end)), endAt: toIso(endAt) };
    await api.call('giveActualEndAtKiosk', {
      body: { id: device.randomUuid(), memberId, pin, ...times },
    });
    toast(t.sent);
    onDone();
  }

  return (
    <>
      <Heading variant="figure">{t.whenDidItEnd}</Heading>
      <Text>{t.neverEnded(when(end.startAt))}</Text>
      <ActualEndForm
        end={end}
        onSend={send}
        otherwise={{ label: later, look: 'plain', onPress: onDone }}
      />
    </>
  );
}
