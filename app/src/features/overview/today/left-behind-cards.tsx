import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Refused } from '#client';
import { createFormat, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, useSignal } from '#runtime';
import { useConfirm } from '#ui';
import { leftBehindStrings } from './left-behind-strings';
import { NoteCard } from './note-card';
import { queueStrings } from './queue-strings';

/** Punches of a company that the person is no longer in, one card for each company. */
export function LeftBehindCards(): ReactNode {
  const { leftBehind } = useSignal(useClient().queue);
  return [...new Set(leftBehind.map(({ company }) => company?.id))].map((id) => (
    <CompanyCard key={id ?? ''} punches={leftBehind.filter(({ company }) => company?.id === id)} />
  ));
}

function CompanyCard({ punches }: { punches: Refused[] }): ReactNode {
  const t = useStrings(leftBehindStrings);
  const { kinds } = useStrings(queueStrings);
  const { language } = useFormat();
  const { languageTags } = useDevice().locale();
  const { refusals } = useClient();
  const confirm = useConfirm();
  const dismiss = useAction(async () => {
    if (!(await confirm({ ...t.question, destructive: true }))) return;
    for (const punch of punches) await refusals.dismiss(punch);
  });

  function describe({ kind, happenedAt, company }: Refused): string {
    const minutes = company?.utcOffsetMinutes ?? -new Date(happenedAt).getTimezoneOffset();
    const there = { currency: 'XXX', utcOffsets: [{ since: 0, minutes }] };
    return `${kinds[kind]} ${createFormat(language, languageTags, there).dateTime(happenedAt)}`;
  }

  return (
    <NoteCard
      icon={CircleAlert}
      color="error"
      title={t.title(punches[0]?.company?.name)}
      body={[t.advice, '', ...punches.map(describe)].join('\n')}
      actions={[{ label: t.dismiss, look: 'plain', onPress: dismiss.run }]}
    />
  );
}
