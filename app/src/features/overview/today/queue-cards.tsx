import { MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { isCorrectable, isPunch, type Entry, type Refused } from '#client';
import { describeReason, punchRemedies, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useMinute, useSignal, useWhen } from '#runtime';
import { Text, useToast } from '#ui';
import { LeftBehindCards } from './left-behind-cards';
import { NoteCard } from './note-card';
import { queueStrings } from './queue-strings';
import { strings } from './strings';

export function QueueCards(): ReactNode {
  const { queue, sender, connection } = useClient();
  const { waiting, refused } = useSignal(queue);
  const isOnline = useSignal(connection) === 'online';
  // A punch on its first try is gone again before a card could be read.
  const isHeldUp = useSignal(sender.isHeldUp) || !isOnline;
  return (
    <>
      {refused.map((refusal) => (
        <RefusedCard key={refusal.id} refusal={refusal} />
      ))}
      {isHeldUp && waiting.map((entry) => <WaitingCard key={entry.id} entry={entry} />)}
      <LeftBehindCards />
    </>
  );
}

function WaitingCard({ entry }: { entry: Entry }): ReactNode {
  const t = useStrings(queueStrings);
  const when = useWhen();
  const now = useMinute();
  const { sent, limit } = {
    offline: { sent: t.sentWhenOnline, limit: t.connectBefore },
    online: { sent: t.sentWhenServerAnswers, limit: t.countsUntil },
    update_required: { sent: t.sentAfterUpdate, limit: t.countsUntil },
  }[useSignal(useClient().connection)];
  const deadline = entry.happenedAt + MAX_PUNCH_AGE;
  return (
    <NoteCard
      icon={CloudUpload}
      color="attention"
      title={t.waiting(
        t.kinds[entry.kind === 'kiosk' ? entry.punch : entry.kind],
        when(entry.happenedAt),
      )}
      body={isPunch(entry) ? `${sent} ${now < deadline ? limit(when(deadline)) : t.overdue}` : sent}
    />
  );
}

function RefusedCard({ refusal }: { refusal: Refused }): ReactNode {
  const t = useStrings(queueStrings);
  const { askForCorrection } = useStrings(strings);
  const { language } = useFormat();
  const { refusals } = useClient();
  const when = useWhen();
  const toast = useToast();
  const remedy = useStrings(punchRemedies)[refusal.reason];
  const dismiss = useAction(() => refusals.dismiss(refusal));
  const ask = useAction(async () => {
    await refusals.askForCorrection(refusal);
    toast(t.asked);
  });
  return (
    <NoteCard
      icon={CircleAlert}
      color="error"
      title={t.refused(t.kinds[refusal.kind], when(refusal.happenedAt))}
      body={describeReason(language, refusal.reason)}
      actions={[
        { label: t.dismiss, look: 'plain', onPress: dismiss.run },
        isCorrectable(refusal) && { label: askForCorrection, onPress: ask.run },
      ]}
    >
      {remedy && <Text variant="caption">{remedy}</Text>}
    </NoteCard>
  );
}
