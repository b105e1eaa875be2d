import { shortPeriod, type SignOffs, type Timesheet } from '@attendance/contract';
import { needsSigning, type SignOffKind } from '@attendance/domain/timesheets';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { translated, useFormat, useStrings } from '#i18n';
import { useAction, useMembership, useQuery, useToday, useWrite } from '#runtime';
import { Button, Card, Heading, Notice, Text } from '#ui';

const strings = translated({
  en: {
    approved: (who: string) => `Approved by ${who}`,
    confirmed: (who: string) => `Confirmed by ${who}`,
    cameOff: (days: string) => `The approval of ${days} has come off`,
    changedSince: 'The hours changed after they were approved.',
    question: 'Are these hours right?',
    questionAgain: 'Your hours changed after you confirmed them',
    howToObject: 'If a day is wrong, open it and ask for a correction.',
    confirm: 'Confirm my hours',
  },
  tr: {
    approved: (who: string) => `${who} onayladı`,
    confirmed: (who: string) => `${who} teyit etti`,
    cameOff: (days: string) => `Onayı kalkan günler: ${days}`,
    changedSince: 'Saatler onaylandıktan sonra değişti.',
    question: 'Bu saatler doğru mu?',
    questionAgain: 'Teyit ettikten sonra saatleriniz değişti',
    howToObject: 'Yanlış bir gün varsa açıp düzeltme isteyin.',
    confirm: 'Saatlerimi teyit et',
  },
});

/** Where a period's approval and confirmation stand, in a company that uses them. */
export function SignOffCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const today = useToday();
  const { company, memberId: readerId } = useMembership();
  const { memberId, from, to } = timesheet;
  const [approves, confirms] = [company.approvals !== 'off', company.asksConfirmation];
  const enabled = (approves || confirms) && shortPeriod.safeParse({ from, to }).success;
  const { data } = useQuery('getSignOffs', { query: { memberId, from, to } }, { enabled });
  const confirming = useAction((digest: number) =>
    write('confirmTimesheet', { body: { from, to, digest } }),
  );
  if (!data) return null;

  const daysThatAre = (kind: SignOffKind, state: string): SignOffs['days'] =>
    data.days.filter((day) => day[kind].state === state);
  const signers = (kind: SignOffKind): string =>
    [...new Set(daysThatAre(kind, 'signed').map((day) => day[kind].last?.by ?? ''))]
      .map(format.person)
      .join(', ');
  const [signed, alsoSigned] = [
    approves && data.approval === 'signed' ? t.approved(signers('approval')) : [],
    confirms && data.confirmation === 'signed' ? t.confirmed(signers('confirmation')) : [],
  ].flat();
  const changed = daysThatAre('approval', 'changed').map(({ date }) => format.dayOfMonth(date));

  return (
    <>
      {signed && <Notice tone="primary" icon={CheckCheck} title={signed} body={alsoSigned} />}
      {approves && changed.length > 0 && (
        <Notice title={t.cameOff(changed.join(', '))} body={t.changedSince} />
      )}
      {confirms && memberId === readerId && to <= today && needsSigning(data.confirmation) && (
        <Card gap={8}>
          <Heading>{data.confirmation === 'changed' ? t.questionAgain : t.question}</Heading>
          <Text color="muted">{t.howToObject}</Text>
          <Button
            label={t.confirm}
            compact
            busy={confirming.busy}
            onPress={() => confirming.run(data.digest)}
          />
        </Card>
      )}
    </>
  );
}
