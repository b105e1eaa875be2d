import type { ReactNode } from 'react';
import { useFormat } from '#i18n';
import { Column, Divider, Row, Text } from '#ui';

export interface FindingProps {
  employee: string;
  value: string;
  reasons?: string[];
}

/** What stands out about one person, and why. */
export function Finding({ employee, value, reasons = [] }: FindingProps): ReactNode {
  const { person } = useFormat();
  return (
    <Column gap={6}>
      <Divider />
      <Column gap={0}>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="strong">{person(employee)}</Text>
          <Text>{value}</Text>
        </Row>
        {reasons.map((reason, index) => (
          <Text key={index} variant="caption">
            {reason}
          </Text>
        ))}
      </Column>
    </Column>
  );
}
