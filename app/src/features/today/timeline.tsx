import { MINUTE, type Instant } from '@attendance/domain/calendar';
import {
  expectedAndActual,
  stretchesOf,
  type Stretch,
  type Workday,
} from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useStrings } from '../../i18n';
import { Column, RADIUS, Row, Text, useColors, type ColorName } from '../../ui';
import { strings } from './strings';

const STRETCH_COLORS: Record<Stretch['kind'], ColorName> = {
  worked: 'primary',
  extra: 'attentionBar',
  planned: 'line',
  free: 'card',
};

export function Timeline({ day, now }: { day: Workday; now: Instant }): ReactNode {
  const t = useStrings(strings);
  const { time } = useFormat();
  const colors = useColors();
  const rows = expectedAndActual(day, now);
  if (rows.length === 0) return null;

  return (
    <>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }]}>
        {stretchesOf(day, now).map(({ startAt, endAt, kind }) => (
          <View
            key={startAt}
            style={{
              flex: (endAt - startAt) / MINUTE,
              backgroundColor: colors[STRETCH_COLORS[kind]],
            }}
          />
        ))}
      </View>
      {rows.map(({ expected, startedAt, endedAt }, index) => (
        <Row key={index} align="flex-start">
          <Column gap={0} grow>
            {expected && <Text variant="caption">{t.expected(time(expected.startAt))}</Text>}
            <Text variant="strong">{startedAt ? t.started(time(startedAt)) : t.notStarted}</Text>
          </Column>
          <Column gap={0} grow>
            {expected && (
              <Text variant="caption" align="right">
                {t.expected(time(expected.endAt))}
              </Text>
            )}
            {startedAt !== null && (
              <Text variant="strong" align="right">
                {endedAt ? t.ended(time(endedAt)) : t.notEnded}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 12, borderRadius: RADIUS.round, overflow: 'hidden' },
});
