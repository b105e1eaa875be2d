import type { CompanyLeaveType } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { absenceKindOf } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Column, FieldFrame, Row } from '#ui';
import { useLeaveTypes } from '../../terms/leave-types';
import { strings } from './strings';

interface MarkAsLeaveProps {
  memberId: string;
  date: LocalDate;
  /** The day's, where the screen knows it. */
  revision: number | undefined;
  onMarked?: () => void;
}

/** A button for each type of leave, which gives a missed day that type. */
export function MarkAsLeave({ memberId, date, revision, onMarked }: MarkAsLeaveProps): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const { offered } = useLeaveTypes();
  const marking = useAction(async (type: CompanyLeaveType) => {
    const body = { from: date, to: date, kind: absenceKindOf(type), typeId: type.id };
    await write('setAbsence', { params: { id: memberId }, body, revision });
    onMarked?.();
  });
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
