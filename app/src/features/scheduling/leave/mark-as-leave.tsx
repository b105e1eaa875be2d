import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Button, Column, FieldFrame, Row } from '#ui';
import { useLeaveTypes } from '../../terms/leave-types';
import { strings } from './strings';
import { useMarkAsLeave, type DayToMark } from './use-mark-as-leave';

/** A button for each type of leave, which gives a missed day that type. */
export function MarkAsLeave(day: DayToMark): ReactNode {
  const t = useStrings(strings);
  const { offered } = useLeaveTypes();
  const marking = useMarkAsLeave(day);
  return (
    <FieldFrame label={t.markAs}>
      <Row role="group" aria-label={t.markAs} wrap gap={8}>
        {offered.map((type) => (
          <Column key={type.id} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Button
              label={type.name}
              look="soft"
              compact
              disabled={marking.busy}
              onPress={() => marking.run(type)}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
