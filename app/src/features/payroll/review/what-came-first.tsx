import type { HoursItem, ReviewItem, Shift } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useQuery } from '#runtime';
import { Column, Text } from '#ui';
import { HistoryEntryRow, RequestRow } from '../../clock/corrections';
import { strings } from './strings';

export function shiftOf(item: ReviewItem): Pick<Shift, 'id' | 'revision'> | undefined {
  if (!('fix' in item)) return undefined;
  return item.kind === 'shift' ? item.shift : (item.fix?.shift ?? undefined);
}

/** After a decision was refused: the answer that the request had by then, or else its shift's last change. */
export function WhatCameFirst({ item }: { item: HoursItem }): ReactNode {
  const t = useStrings(strings);
  const id = shiftOf(item)?.id ?? '';
  const { history = [] } =
    useQuery('getShift', { params: { id } }, { enabled: id !== '' }).data ?? {};
  const requests = useQuery(
    'listRequests',
    { query: { memberId: item.memberId } },
    { enabled: item.kind === 'request' },
  );
  const answered = requests.data?.items.find(
    (request) => request.id === item.id && request.status !== 'open',
  );
  const latest = history.at(-1);
  if (!answered && !latest) return null;
  return (
    <Column gap={0} role="alert">
      <Text color="attention">{t.cameFirst}</Text>
      {answered ? (
        <RequestRow request={answered} />
      ) : (
        latest && <HistoryEntryRow entry={latest} before={history.at(-2)} />
      )}
    </Column>
  );
}
