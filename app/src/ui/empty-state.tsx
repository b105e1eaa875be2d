import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Icon, type Glyph } from './icon';
import { Card, Column } from './layout';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  body: string;
  tone?: Tone;
  action?: ButtonProps;
  minHeight?: number;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = 'primary',
  action,
  minHeight,
}: EmptyStateProps): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Card align="center" style={{ paddingVertical: 32, minHeight, justifyContent: 'center' }}>
      <Column
        style={{ padding: 14, borderRadius: RADIUS.round, backgroundColor: useColors()[ground] }}
      >
        <Icon glyph={icon} color={ink} size={28} />
      </Column>
      <Column gap={4} style={{ maxWidth: 360, width: '100%' }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {body}
        </Text>
      </Column>
      {action && <Button look="soft" compact {...action} />}
    </Card>
  );
}
