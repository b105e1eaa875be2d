import {
  because,
  namePartsSchema,
  payrollIdSchema,
  type PreviewedPerson,
} from '@attendance/contract';
import { isPayrollIdOf, type PayrollLayout } from '@attendance/domain/payroll';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { FormProblem, orEmpty, useForm, useQuery, useWrite } from '#runtime';
import { Button, Sheet, TextField } from '#ui';
import { strings } from './strings';

const ANY_NAME = z.object({ firstName: z.string(), lastName: z.string() });

interface PersonSheetProps {
  person: PreviewedPerson;
  layout: PayrollLayout;
  onClose: () => void;
}

/** What the payroll program knows someone by. */
export function PersonSheet({ person, layout, onClose }: PersonSheetProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const params = { id: person.memberId };
  const member = useQuery('getMember', { params }).data;
  const storedId = (member ?? person).payrollId;
  const needsName = layout === 'gusto';
  const fittingId = payrollIdSchema.refine(
    (id) => isPayrollIdOf(layout, id),
    because(`${layout}_payroll_id`, 'It does not fit this layout'),
  );
  const form = useForm({
    schema: (needsName ? namePartsSchema : ANY_NAME).extend({ payrollId: orEmpty(fittingId) }),
    defaults: { firstName: person.firstName, lastName: person.lastName, payrollId: storedId ?? '' },
    record: member && { revision: member.revision, lines: [`${t.payrollId}: ${storedId ?? '–'}`] },
    refusalField: 'payrollId',
    guarded: false,
    async save({ payrollId, ...name }, seen) {
      const { revision } =
        payrollId === storedId
          ? { revision: seen }
          : await write('updateMember', { params, body: { payrollId }, revision: seen });
      if (needsName) await write('setPayrollName', { params, body: name, revision });
      onClose();
    },
  });

  return (
    <Sheet
      title={format.person(person.employee)}
      onClose={onClose}
      footer={<Button label={t.save} busy={form.saving} onPress={form.submit} />}
    >
      {needsName && <TextField label={t.firstName} {...form.field('firstName')} />}
      {needsName && <TextField label={t.lastName} {...form.field('lastName')} />}
      <TextField label={t.payrollId} hint={t.idHints[layout]} {...form.field('payrollId')} />
      <FormProblem form={form} />
    </Sheet>
  );
}
