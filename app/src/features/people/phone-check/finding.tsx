import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Button, Column, Icon, Row, Text, type ButtonProps } from '#ui';

const MARKS = {
  good: { glyph: CircleCheck, color: 'primary' },
  /** Neither right nor wrong, or nothing can be done about it. */
  note: { glyph: Info, color: 'muted' },
  bad: { glyph: CircleAlert, color: 'attention' },
} as const;

export interface Finding {
  is: keyof typeof MARKS;
  /** Says what was found, so that the mark adds nothing for a screen reader to miss. */
  title: string;
  body?: string;
  action?: ButtonProps;
}

export function FindingRow({ is, title, body, action }: Finding): ReactNode {
  return (
    <Row align="flex-start" style={{ paddingVertical: 14 }}>
      <Icon {...MARKS[is]} />
      <Column gap={2} grow>
        <Text variant="strong">{title}</Text>
        {body ? <Text variant="caption">{body}</Text> : null}
        {action && (
          <Row wrap style={{ paddingTop: 8 }}>
            <Button look="soft" compact {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}
