import type { CompanyLeaveType } from '@attendance/contract';
import { LEAVE_COUNTS, LEAVE_KINDS, LEAVE_PAY_MODES } from '@attendance/domain/leave';
import type { ReactNode } from 'react';
import { commonStrings, useFormat, useStrings } from '#i18n';
import {
  FormScreen,
  MissingScreen,
  useFinish,
  useForm,
  useMembership,
  useParams,
  useToday,
  useWrite,
} from '#runtime';
import { Card, Choice, ListCard, Text, TextField, Toggle } from '#ui';
import { AccrualCard } from './accrual-card';
import { strings } from './strings';
import { leaveTypeToEdit, typedLeaveType } from './typed-leave-type';
import { useLeaveTypes } from './use-leave-types';
import { useTypeSummary } from './use-type-summary';

export default function LeaveTypeScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ typeId }] = useParams<'LeaveType'>();
  const { query, all } = useLeaveTypes();
  const type = all.find(({ id }) => id === typeId);
  if (typeId && !type) return <MissingScreen title={t.edit} query={query} />;
  return <LeaveTypeForm key={typeId} type={type} />;
}

function LeaveTypeForm({ type }: { type: CompanyLeaveType | undefined }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const summarise = useTypeSummary();
  const write = useWrite();
  const finish = useFinish();
  const { company } = useMembership();
  const form = useForm({
    schema: typedLeaveType,
    defaults: leaveTypeToEdit(useFormat(), useToday(), type),
    record: type && { revision: type.revision, lines: [type.name, summarise(type)] },
    async save(body, revision) {
      // A standard name that is left alone must go on being translated.
      const name = body.name === type?.name ? undefined : body.name;
      await (type
        ? write('updateLeaveType', { params: { id: type.id }, body: { ...body, name }, revision })
        : write('createLeaveType', { body }));
      finish(t.saved);
    },
  });
  const { kind, pay } = form.values;

  return (
    <FormScreen title={type ? t.edit : t.add} width="narrow" form={form} submitLabel={t.save}>
      <Card gap={16}>
        <TextField label={t.name} autoFocus={!type} {...form.field('name')} />
        <Choice
          label={t.kind}
          hint={t.kindHints[kind]}
          options={LEAVE_KINDS.map((value) => ({ value, label: t.kinds[value] }))}
          {...form.field('kind')}
        />
        <Choice
          label={t.pay}
          hint={t.payHints[pay]}
          options={LEAVE_PAY_MODES.map((value) => ({ value, label: t.pays[value] }))}
          {...form.field('pay')}
        />
        <Choice
          label={t.counts}
          options={LEAVE_COUNTS.map((value) => ({ value, label: t.countsIn[value] }))}
          {...form.field('counts')}
        />
        {(Boolean(type?.sgkCode) || (company.currency === 'TRY' && pay !== 'paid')) && (
          <TextField label={t.sgkCode} inputMode="numeric" {...form.field('sgkCode')} />
        )}
      </Card>
      <AccrualCard form={form} />
      {type && (
        <>
          <ListCard>
            <Toggle label={t.archived} hint={t.archivedHint} {...form.field('archived')} />
          </ListCard>
          <Text variant="caption">{t.changesHint}</Text>
        </>
      )}
    </FormScreen>
  );
}
