import type { Zone } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { headlineOf, type Workday } from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { isPunch, openShiftOf } from '#client';
import { useFormat, useStrings } from '#i18n';
import { useClient, useSignal } from '#runtime';
import { Card, Column, Pill, Row, Text } from '#ui';
import { strings } from './strings';
import { Timeline } from './timeline';

interface DayCardProps {
  day: Workday;
  /** Whether it would have blocks but for a holiday. */
  hasHours: boolean;
  zones: Zone[];
  paidMinutes: number;
  now: Instant;
}

export function DayCard({ day, hasHours, zones, paidMinutes, now }: DayCardProps): ReactNode {
  const t = useStrings(strings);
  const { duration } = useFormat();
  const { queue, sender } = useClient();
  const isHeldUp = useSignal(sender.isHeldUp);
  const isSending = useSignal(queue).waiting.some(isPunch) && !isHeldUp;

  const headline = headlineOf(day, now);
  const isOvertime = headline.kind === 'overtime';
  const shift = openShiftOf(day.shifts);
  const zone = zones.find(({ id }) => id === shift?.zoneId);
  const dayKind = day.absence ?? (day.blocks.length === 0 && !day.holidayName ? 'day_off' : null);
  const isAskingWhether = day.holidayName && !day.absence && day.shifts.length === 0;
  // A holiday frees hours unless someone has said otherwise, which they may have forgotten to.
  const staysHome = hasHours ? t.freedByHoliday : t.freeOnHoliday;
  const holidayWord = isAskingWhether && (day.blocks.length > 0 ? t.dueOnHoliday : staysHome);

  return (
    <Card>
      <Row wrap gap={8}>
        {shift && <Pill dot label={zone ? `${t.onShift} · ${zone.name}` : t.onShift} />}
        {headline.kind === 'on_break' && <Pill dot tone="attention" label={t.onBreak} />}
        {!shift && headline.kind !== 'on_break' && (
          <Pill tone={headline.kind === 'remaining' ? 'attention' : 'neutral'} label={t.offShift} />
        )}
        {dayKind && dayKind !== headline.kind && (
          <Pill tone="neutral" label={t.headlines[dayKind]} />
        )}
        {day.holidayName && <Pill tone="attention" label={day.holidayName} />}
        {isSending && <Text variant="caption">{t.sending}</Text>}
      </Row>
      {'minutes' in headline ? (
        <Column gap={0} accessible>
          <Text variant="hero" color={isOvertime ? 'attention' : 'text'}>
            {`${isOvertime ? '+' : ''}${duration(headline.kind === 'worked' ? paidMinutes : headline.minutes)}`}
          </Text>
          <Text variant="caption">{t.headlines[headline.kind]}</Text>
        </Column>
      ) : (
        <Text variant="hero">{t.headlines[headline.kind]}</Text>
      )}
      {holidayWord ? <Text color="muted">{holidayWord}</Text> : null}
      <Timeline day={day} now={now} />
    </Card>
  );
}
