import { isInForce, type CompanyLeaveType } from '@attendance/contract';
import { monthOf, type LocalDate } from '@attendance/domain/calendar';
import { includesDate } from '@attendance/domain/leave';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useQuery, useToday } from '#runtime';
import { Calendar, Card, Choice, Select, TextField } from '#ui';
import { strings } from '../strings';
import { LENGTHS } from './leave-draft';
import type { LeaveForm } from './use-leave-form';

const MOST_CHIPS = 4;

interface LeaveFieldsProps {
  form: LeaveForm;
  types: readonly CompanyLeaveType[];
  /** Left out where it is for several people, whose half days would differ. */
  memberId?: string;
  children?: ReactNode;
}

export function LeaveFields({ form, types, memberId, children }: LeaveFieldsProps): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const holidays = useQuery('listHolidays', { query: {} }).data?.items;
  const taken = useQuery(
    'listLeave',
    { query: { month, memberId } },
    { enabled: Boolean(memberId) },
  ).data?.items.filter(isInForce);
  const { from, to, length } = form.values;
  const TypeField = types.length > MOST_CHIPS ? Select : Choice;

  function pick(date: LocalDate): void {
    const extendsRange = from !== '' && from === to && date > from;
    form.field('from').onChange(extendsRange ? from : date);
    form.field('to').onChange(date);
    form.field('workingDates').onChange(null);
  }

  function markOf(date: LocalDate): { sign: string; label: string } | undefined {
    if (taken?.some((leave) => includesDate(leave, date))) return { sign: '●', label: t.hasLeave };
    const holiday = holidays?.find((other) => other.date === date);
    return holiday && { sign: '○', label: holiday.name };
  }

  return (
    <>
      <TypeField
        label={t.type}
        hideLabel
        options={types.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field('typeId')}
      />
      <Card gap={0}>
        <Calendar
          selected={from || null}
          through={to}
          today={today}
          onPick={pick}
          markOf={markOf}
          paging={[month, setMonth]}
        />
      </Card>
      {children}
      <Card gap={16}>
        <Choice
          label={t.length}
          options={LENGTHS.filter((value) => memberId || value !== 'half').map((value) => ({
            value,
            label: t.lengths[value],
          }))}
          {...form.field('length')}
        />
        {length === 'hours' && (
          <TextField label={t.hours} inputMode="decimal" {...form.field('hours')} />
        )}
        <TextField label={t.note} {...form.field('note')} />
      </Card>
    </>
  );
}
