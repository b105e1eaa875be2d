import type { Reply } from '@attendance/contract';
import { monthOf, type LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { usePreview, type Preview } from '#runtime';
import { Heading, Text } from '#ui';
import { Comparison } from './comparison';
import { strings } from './strings';

export function useUnlockPreview(through: LocalDate | null): Preview<Reply<'previewUnlock'>> {
  return usePreview(through, (api, date) =>
    api.call('previewUnlock', { query: { through: date } }),
  );
}

/** Whose figures differ from the locked ones, once their days are worked out afresh. */
export function UnlockPreview({ answer, error }: Preview<Reply<'previewUnlock'>>): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  if (error) return <Text color="error">{describeFailure(format.language, error)}</Text>;
  if (!answer?.items.length)
    return <Text color="muted">{answer ? t.unlockMovesNothing : t.working}</Text>;
  return (
    <>
      <Heading>{t.unlockMoves}</Heading>
      {answer.items.map((month) => (
        <Comparison key={month.from} {...month} title={format.month(monthOf(month.from))} />
      ))}
    </>
  );
}
