import type { ReactNode } from 'react';
import { Column, Divider, Row, Text } from '#ui';

interface FactProps {
  name: string;
  values: string[];
  isStrong?: boolean;
}

export function Fact({ name, values, isStrong }: FactProps): ReactNode {
  return (
    <Column gap={0}>
      <Divider />
      <Row align="flex-start" style={{ paddingVertical: 7 }}>
        <Text color="muted">{name}</Text>
        <Column gap={0} grow>
          {values.map((value) => (
            <Text key={value} variant={isStrong ? 'strong' : 'body'} align="right">
              {value}
            </Text>
          ))}
        </Column>
      </Row>
    </Column>
  );
}
