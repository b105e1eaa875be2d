import { monthOf, weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translated, useFormat, useStrings } from '../i18n';
import { Column, Row } from './layout';
import { Text } from './text';
import { useIsWide, type ColorName } from './theme';
import { useGrounds } from './themed-styles';

interface ChartDay {
  date: LocalDate;
  workedMinutes: number;
  overtimeMinutes: number;
}

/** Past this, a bar stands for seven days. */
const MAX_BARS = 62;
const LABELS = { mostAtOnce: 7, spread: 4 };

const strings = translated({
  en: {
    byDay: 'Chart of the hours worked each day',
    byWeek: 'Each bar is seven days',
    ordinary: 'Ordinary',
    overtime: 'Overtime',
  },
  tr: {
    byDay: 'Günlere göre çalışılan saatlerin grafiği',
    byWeek: 'Her çubuk yedi gün',
    ordinary: 'Normal mesai',
    overtime: 'Fazla mesai',
  },
});

function inWeeks(days: readonly ChartDay[]): ChartDay[] {
  return Array.from({ length: Math.ceil(days.length / 7) }, (_, week) =>
    days.slice(7 * week, 7 * week + 7).reduce((sum, day) => ({
      date: sum.date,
      workedMinutes: sum.workedMinutes + day.workedMinutes,
      overtimeMinutes: sum.overtimeMinutes + day.overtimeMinutes,
    })),
  );
}

function isLabelled(index: number, count: number): boolean {
  const step = (count - 1) / (LABELS.spread - 1);
  return count <= LABELS.mostAtOnce || Math.round(Math.round(index / step) * step) === index;
}

/** Hours worked on each day, with the overtime set apart on top. */
export const DailyChart = memo(function DailyChart({
  days,
}: {
  days: readonly ChartDay[];
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const isWide = useIsWide();
  const isWeekly = days.length > MAX_BARS;
  const bars = isWeekly ? inWeeks(days) : days;
  const height = isWide ? 88 : 64;
  const scale = height / Math.max(1, ...bars.map((bar) => bar.workedMinutes));
  const isShort = bars.length <= LABELS.mostAtOnce;
  const isOneMonth = new Set(days.map(({ date }) => monthOf(date))).size === 1;

  function labelOf(date: LocalDate): string {
    if (isShort) return format.weekday(weekdayOf(date), 'short');
    return isOneMonth ? String(Number(date.slice(8))) : format.dayOfMonth(date);
  }

  return (
    <Column role="img" aria-label={t.byDay} accessible gap={6}>
      <Row
        align="flex-start"
        gap={bars.length > 31 ? 1 : 3}
        style={!isShort && !isOneMonth && styles.roomForDates}
      >
        {bars.map(({ date, workedMinutes, overtimeMinutes }, index) => (
          <Column key={date} grow gap={4} align="center">
            <Column gap={1} justify="flex-end" style={[styles.bar, { height: height + 4 }]}>
              <Block color="attentionBar" height={overtimeMinutes * scale} />
              <Block color="primary" height={(workedMinutes - overtimeMinutes) * scale} />
              {workedMinutes === 0 && <Block color="line" height={3} />}
            </Column>
            {isLabelled(index, bars.length) && (
              <Text
                variant="tiny"
                align="center"
                maxFontSizeMultiplier={1.3}
                style={!isShort && styles.label}
              >
                {labelOf(date)}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        <Key color="primary" label={t.ordinary} />
        <Key color="attentionBar" label={t.overtime} />
        {isWeekly && <Text variant="tiny">{t.byWeek}</Text>}
      </Row>
    </Column>
  );
});

function Block({
  color,
  height,
  width,
}: {
  color: ColorName;
  height: number;
  width?: number;
}): ReactNode {
  const ground = useGrounds()[color];
  if (height === 0) return null;
  return <View style={[styles.block, ground, { width, height: Math.max(3, height) }]} />;
}

function Key({ color, label }: { color: ColorName; label: string }): ReactNode {
  return (
    <Row gap={5}>
      <Block color={color} height={8} width={8} />
      <Text variant="tiny">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 56 },
  block: { borderRadius: 2.5 },
  label: { width: 56 },
  roomForDates: { paddingHorizontal: 12 },
  legend: { rowGap: 0 },
});
