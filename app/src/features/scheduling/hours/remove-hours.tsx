import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { RemoveButton, useWrite, type Form } from '#runtime';
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import { strings } from './strings';

interface RemoveHoursProps {
  form: Pick<Form, 'abandon'>;
  memberId: string | undefined;
  from: LocalDate;
  revision: number;
}

export function RemoveHours({ form, memberId, from, revision }: RemoveHoursProps): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const fixes = useOverlapFixes();
  const query = { memberId, trimOverlaps: fixes.trimOverlaps };
  return (
    <RemoveButton
      label={t.remove}
      consequence={t.removeBody}
      preview={<CostPreview change={{ removeSchedule: { memberId, from } }} fixes={fixes} />}
      form={form}
      remove={() => write('removeSchedule', { params: { from }, query, revision })}
    />
  );
}
