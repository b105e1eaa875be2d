import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
  type ButtonProps,
  type ColorName,
  type Glyph,
} from '#ui';

interface NoteCardProps {
  icon: Glyph;
  color: ColorName;
  title: string;
  body: string;
  actions?: (ButtonProps | false | undefined)[];
  children?: ReactNode;
}

export function NoteCard({
  icon,
  color,
  title,
  body,
  actions = [],
  children,
}: NoteCardProps): ReactNode {
  const buttons = actions.flatMap((action) => action || []);
  return (
    <Card>
      <Row>
        <Icon glyph={icon} color={color} />
        <Column gap={0} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{body}</Text>
        </Column>
      </Row>
      {children}
      {buttons.length > 0 && (
        <Row wrap gap={8} justify="flex-end">
          {buttons.map((button) => (
            <Button key={button.label} look="soft" compact {...button} />
          ))}
        </Row>
      )}
    </Card>
  );
}
