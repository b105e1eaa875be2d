import type { HistoryEntry } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, ListCard, Text } from '#ui';
import { jobChoiceStrings, useJobName } from '../../job-choice';
import { useShiftStrings } from '../use-shift-strings';
import { shiftStrings } from './strings';

export function ShiftHistory({ history }: { history: HistoryEntry[] }): ReactNode {
  return (
    <ListCard>
      {history.map((entry, revision) => (
        <HistoryEntryRow key={revision} entry={entry} before={history[revision - 1]} />
      ))}
    </ListCard>
  );
}

export function HistoryEntryRow({
  entry,
  before,
}: {
  entry: HistoryEntry;
  before?: HistoryEntry;
}): ReactNode {
  const t = useStrings(shiftStrings);
  const format = useFormat();
  const describe = useShiftStrings();
  const jobName = useJobName();
  const { job, usualWork } = useStrings(jobChoiceStrings);
  const { action, actorKind, actorName, reason } = entry;
  const who = actorKind === 'member' ? format.person(actorName ?? '') : t[actorKind];

  function title(): string {
    if (entry.requestId) return t.granted;
    if (action === 'started') return t.started[entry.startMethod];
    return action === 'ended' ? t.ended[entry.endMethod ?? 'manager'] : t.action[action];
  }

  function changes(): string[] {
    if (!before) return [describe.times(entry)];
    const when = (instant: string | null): string => {
      if (!instant) return t.noEnd;
      const isSameDay = describe.day(instant) === describe.day(before.startAt);
      return isSameDay ? format.time(instant) : format.dateTime(instant);
    };
    if (!before.endAt && action === 'ended') return [describe.times(entry)];
    return [
      before.startAt === entry.startAt
        ? []
        : t.startChange(when(before.startAt), when(entry.startAt)),
      before.endAt === entry.endAt ? [] : t.endChange(when(before.endAt), when(entry.endAt)),
      before.jobId === entry.jobId
        ? []
        : `${job}: ${jobName(before.jobId) ?? usualWork} → ${jobName(entry.jobId) ?? usualWork}`,
    ].flat();
  }

  return (
    <Column gap={2} style={{ paddingVertical: 12 }}>
      <Text variant="strong">{title()}</Text>
      {changes().map((change) => (
        <Text key={change}>{change}</Text>
      ))}
      {reason ? <Text>{`“${reason}”`}</Text> : null}
      <Text variant="caption">{`${who} · ${format.dateTime(entry.recordedAt)}`}</Text>
    </Column>
  );
}
