import type { Leave } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Column, Select } from '#ui';
import { ReasonSheet } from '../../../clock/corrections';
import { useLeaveTypes } from '../../../terms/leave-types';
import { decide } from '../decide';
import { strings, type ReviewOutcome } from '../strings';
import { timeOffStrings } from './strings';

interface LeaveActionsProps {
  leave: Leave;
  mayApprove: boolean;
  hasExcess: boolean;
  onDecided: (outcome: ReviewOutcome) => void;
}

export function LeaveActions({
  leave: { id, typeId, revision },
  mayApprove,
  hasExcess,
  onDecided,
}: LeaveActionsProps): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(timeOffStrings) };
  const write = useWrite();
  const [isDeclining, setIsDeclining] = useState(false);
  const [excessTypeId, setExcessTypeId] = useState(typeId);
  const others = useLeaveTypes().offered.filter(
    (type) => type.id !== typeId && type.kind !== 'absence',
  );
  const params = { id };
  const approving = useAction(() =>
    decide(
      () => write('approveLeave', { params, body: { excessTypeId }, revision }),
      'approved',
      onDecided,
    ),
  );
  return (
    <Column gap={6}>
      {mayApprove && hasExcess && others.length > 0 && (
        <Select
          label={t.excessAs}
          options={[
            { value: typeId, label: t.overdraw },
            ...others.map((type) => ({ value: type.id, label: type.name })),
          ]}
          value={excessTypeId}
          onChange={setExcessTypeId}
        />
      )}
      {mayApprove && (
        <Button label={t.approve} compact busy={approving.busy} onPress={approving.run} />
      )}
      <Button label={t.decline} look="soft" compact onPress={() => setIsDeclining(true)} />
      <ReasonSheet
        isOpen={isDeclining}
        action={t.declineRequest}
        body={t.declineBody}
        save={(note) =>
          decide(
            () => write('declineLeave', { params, body: { note }, revision }),
            'declined',
            onDecided,
          )
        }
        onClose={() => setIsDeclining(false)}
      />
    </Column>
  );
}
