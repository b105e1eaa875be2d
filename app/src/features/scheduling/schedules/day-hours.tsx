import type { Block } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useFormat } from '#i18n';
import { Column, Row, Text } from '#ui';
import { describeBreaks, describeHours } from './describe-days';

interface DayHoursProps {
  name: string;
  blocks: readonly Block[];
  /** Shown where the hours would be. */
  instead?: ReactNode;
  children?: ReactNode;
}

/** A day's name and its hours, as one row of a list. */
export function DayHours({ name, blocks, instead, children }: DayHoursProps): ReactNode {
  const format = useFormat();
  const breaks = instead ? undefined : describeBreaks(format, blocks);
  const color = blocks.length > 0 ? 'text' : 'muted';
  return (
    <Column gap={0} justify="center" style={{ minHeight: 52, paddingVertical: 8 }}>
      <Row wrap justify="space-between" gap={4}>
        <Text variant="strong" color={color}>
          {name}
        </Text>
        {instead || <Text color={color}>{describeHours(format, blocks)}</Text>}
      </Row>
      {breaks && (
        <Text variant="caption" align="right">
          {breaks}
        </Text>
      )}
      {children}
    </Column>
  );
}
