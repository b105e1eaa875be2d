import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { RemoveButton, useWrite, type Form } from '#runtime';
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import { patternStrings } from './strings';

interface RemovePatternEditProps {
  form: Pick<Form, 'abandon'>;
  params: { id: string; from: LocalDate };
  revision: number | undefined;
}

export function RemovePatternEdit({ form, params, revision }: RemovePatternEditProps): ReactNode {
  const t = useStrings(patternStrings);
  const write = useWrite();
  const fixes = useOverlapFixes();
  const query = { trimOverlaps: fixes.trimOverlaps };
  return (
    <RemoveButton
      label={t.removeEdit}
      consequence={t.removeEditBody}
      preview={<CostPreview change={{ removePatternEdit: params }} fixes={fixes} />}
      form={form}
      remove={() => write('removePatternEdit', { params, query, revision })}
    />
  );
}
