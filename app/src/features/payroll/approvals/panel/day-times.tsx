import type { TimesheetDay } from '@attendance/contract';
import type { Span } from '@attendance/domain/calendar';
import { placeBlock } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Column, SpanBars } from '#ui';
import { useShiftStrings } from '../../../clock/corrections';
import { strings } from '../strings';
import { Fact } from './fact';

interface DayTimesProps {
  day: TimesheetDay;
  /** Without one on any day, no day is a day off. */
  hasRota: boolean;
}

/** The rota beside the punches, drawn and in words. */
export function DayTimes({ day: { date, blocks, shifts }, hasRota }: DayTimesProps): ReactNode {
  const t = useStrings(strings);
  const { wallClock, timeOfDay } = useFormat();
  const describe = useShiftStrings();
  const planned = blocks.map((block) => placeBlock(wallClock, date, block));
  const worked = shifts.map(({ startAt, endAt }): Span => ({
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt ?? startAt),
  }));
  const edges = [...planned, ...worked].flatMap(({ startAt, endAt }) => [startAt, endAt]);
  const rota = blocks.map(({ start, end }) => `${timeOfDay(start)}–${timeOfDay(end)}`);

  return (
    <Column gap={0}>
      {edges.length > 0 && (
        <View aria-hidden style={{ height: 16, marginBottom: 12, justifyContent: 'center' }}>
          <SpanBars
            axis={{ startAt: Math.min(...edges), endAt: Math.max(...edges) + 1 }}
            planned={planned}
            worked={worked}
          />
        </View>
      )}
      {hasRota && <Fact name={t.rota} values={rota.length > 0 ? rota : [t.dayOff]} />}
      <Fact
        name={t.clocked}
        values={shifts.length > 0 ? shifts.map(describe.times) : ['–']}
        isStrong
      />
    </Column>
  );
}
