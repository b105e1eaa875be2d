import type { TimeOffItem } from '@attendance/contract';
import type { ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '#i18n';
import { Pending, useGo, useQuery } from '#runtime';
import { Column, Text } from '#ui';
import { useLeaveWords } from '../../../scheduling/leave';
import { CoverButton } from '../../../scheduling/open-shifts';
import { useLeaveTypes } from '../../../terms/leave-types';
import { ItemLayout, ItemPerson } from '../item-layout';
import type { ReviewOutcome } from '../strings';
import { LeaveActions } from './leave-actions';
import { timeOffStrings } from './strings';

const MOST_SHIFTS_NAMED = 3;

interface LeaveCardProps {
  item: Extract<TimeOffItem, { kind: 'leave' }>;
  outcome: ReviewOutcome | undefined;
  onDecided: (outcome: ReviewOutcome) => void;
}

export function LeaveCard({
  item: { leave, locked },
  outcome,
  onDecided,
}: LeaveCardProps): ReactNode {
  const t = useStrings(timeOffStrings);
  const format = useFormat();
  const words = useLeaveWords();
  const go = useGo();
  const { nameOf } = useLeaveTypes();
  const { id, memberId, employee } = leave;
  const details = useQuery('getLeave', { params: { id } }, { enabled: !outcome });
  const person = (
    <ItemPerson
      employee={employee}
      subtitle={words.days(leave)}
      outcome={outcome}
      onPress={() => go.to('PersonsLeave', { memberId })}
    />
  );
  if (outcome)
    return (
      <Column gap={0}>
        {person}
        {outcome === 'approved' && (
          <Column align="flex-start" style={{ paddingBottom: 8 }}>
            <CoverButton memberId={memberId} from={leave.from} to={leave.to} />
          </Column>
        )}
        {outcome === 'changed' && (
          <Text color="attention" role="alert" style={{ paddingBottom: 14 }}>
            {t.decidedMeanwhile}
          </Text>
        )}
      </Column>
    );

  const { count, othersOff, othersAsking } = details.data ?? {};
  const balance = count?.balance;
  const shifts =
    count?.dates.flatMap(({ date, minutes, blocks }) =>
      minutes > 0
        ? blocks.map(({ start, end }) => `${format.day(date)} ${format.timeSpan(start, end)}`)
        : [],
    ) ?? [];
  const isPartial = count?.dates.some(
    ({ minutes, dueMinutes }) => minutes > 0 && minutes < dueMinutes,
  );
  const lines = [
    leave.note && `“${leave.note}”`,
    count && words.count(count),
    balance && words.left(balance),
    othersOff && (othersOff.count > 0 ? t.othersOff(words.people(othersOff)) : t.nobodyElse),
    othersAsking?.count && t.othersAsking(words.people(othersAsking)),
    shifts.length > 0 &&
      t[isPartial ? 'partlyUncovered' : 'uncovered'](
        shifts.length,
        shifts.slice(0, MOST_SHIFTS_NAMED).join(', ') +
          (shifts.length > MOST_SHIFTS_NAMED ? '…' : ''),
      ),
  ].flatMap((line) => line || []);
  const overdraft = balance?.excess ? words.overdraws(balance) : null;
  const warning = locked ? describeReason(format.language, 'period_locked') : overdraft;

  return (
    <ItemLayout
      person={person}
      story={{ kind: t.leave, title: nameOf(leave.typeId), lines, warning }}
    >
      {details.data ? (
        <LeaveActions
          leave={leave}
          mayApprove={!locked}
          hasExcess={overdraft !== null}
          onDecided={onDecided}
        />
      ) : (
        <Pending query={details} />
      )}
    </ItemLayout>
  );
}
