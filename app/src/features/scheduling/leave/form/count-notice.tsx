import type { ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import type { Preview } from '#runtime';
import { Column, Notice, Text } from '#ui';
import { useLeaveTypes, useQuantity } from '../../../terms/leave-types';
import { strings } from '../strings';
import { useLeaveWords } from '../use-leave-words';
import type { CountedLeave } from './leave-draft';
import type { LeaveForm } from './use-leave-form';

interface CountNoticeProps {
  form: LeaveForm;
  preview: Preview<CountedLeave>;
  mayOverdraw: boolean;
}

/** What the form's leave counts, and what it leaves over. */
export function CountNotice({
  form,
  preview: { answer, error },
  mayOverdraw,
}: CountNoticeProps): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const words = useLeaveWords();
  const quantity = useQuantity();
  const { typeId, from, to } = form.values;
  const isSickness = useLeaveTypes().all.some(({ id, kind }) => id === typeId && kind === 'sick');
  if (!from)
    return (
      <Text color="muted" align="center">
        {t.pickDays}
      </Text>
    );
  if (error)
    return !form.problem && <Notice tone="error" title={describeFailure(language, error)} />;

  const balance = answer?.count.balance;
  const toEmployee = isSickness ? t.excessToDecide : t.tooMuch;
  const sayExcess = mayOverdraw ? t.overdraws : toEmployee;
  return (
    <Column gap={0} role="status">
      <Text variant="caption">{words.days({ from, to, minutes: answer?.body.minutes })}</Text>
      {form.read() && (
        <Text variant="strong">{answer ? words.count(answer.count) : t.counting}</Text>
      )}
      {balance &&
        (balance.excess > 0 ? (
          <Text variant="strong" color="attention">
            {sayExcess(quantity(balance.excess, balance.unit))}
          </Text>
        ) : (
          <Text color="muted">{words.left(balance)}</Text>
        ))}
      {answer?.body.assumed && (
        <Text variant="caption">
          {t.assuming(quantity(answer.body.assumed.minutes, 'minutes'))}
        </Text>
      )}
      {balance?.needsHireDate && <Text variant="caption">{t.noHireDate}</Text>}
    </Column>
  );
}
