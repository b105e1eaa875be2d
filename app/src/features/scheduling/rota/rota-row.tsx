import type { RotaDay, RotaMember } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { scheduledMinutesOf } from '@attendance/domain/schedules';
import { memo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { Text, TOUCH_SIZE, Touchable, useIsWide, useToast } from '#ui';
import { dayStrings } from '../schedules';
import { RotaCell } from './rota-cell';
import { strings } from './strings';
import { WeekColumns } from './week-columns';

export interface MemberDay extends RotaDay {
  member: RotaMember;
  date: LocalDate;
  revision: number;
}

export interface RotaPlace {
  memberId: string;
  index: number;
}

interface RotaRowProps {
  member: RotaMember;
  from: LocalDate;
  distinctDays: RotaDay[];
  onOpen: (place: RotaPlace) => void;
}

export const RotaRow = memo(function RotaRow({
  member,
  from,
  distinctDays,
  onOpen,
}: RotaRowProps): ReactNode {
  const t = useStrings(dayStrings);
  const { notYourOwn } = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const { may } = useMembership();
  const toast = useToast();
  const isWide = useIsWide();
  const days = member.days.flatMap((place) => distinctDays[place] ?? []);
  const minutes = scheduledMinutesOf(
    days.flatMap(({ blocks, absence }) => (absence ? [] : blocks)),
  );

  const name = (
    <Touchable
      onPress={() =>
        go.to(may('hours.manage') ? 'MemberSchedule' : 'Timesheet', { memberId: member.id })
      }
      style={{ minHeight: TOUCH_SIZE, justifyContent: 'center' }}
    >
      <Text variant="strong">{member.displayName}</Text>
      <Text variant="caption">{`${format.duration(minutes)} · ${member.patternName ?? t.sources[member.follows]}`}</Text>
    </Touchable>
  );

  return (
    <WeekColumns first={name}>
      {days.map((day, index) => {
        const date = addDays(from, index);
        return (
          <RotaCell
            key={date}
            name={`${member.displayName}, ${format.day(date)}`}
            day={day}
            isWide={isWide}
            onPress={() =>
              may('rota.change', member.id)
                ? onOpen({ memberId: member.id, index })
                : toast(notYourOwn)
            }
          />
        );
      })}
    </WeekColumns>
  );
});
