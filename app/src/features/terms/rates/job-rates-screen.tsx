import { hourlyRateSchema, type CompanyJob, type Reply } from '@attendance/contract';
import type { JobRate } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import {
  FormScreen,
  MissingScreen,
  RemoveButton,
  typed,
  useFinish,
  useForm,
  useGo,
  useParams,
  useQuery,
  useWrite,
} from '#runtime';
import { Card, TextField } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory, useSince, useTermEditing } from '../dated-terms';
import { strings } from './strings';

const schema = z.object({ hourlyRate: typed.decimal.pipe(hourlyRateSchema), from: typed.date });

export default function JobRatesScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ memberId, jobId, from }] = useParams<'CorrectJobRate'>();
  const rates = useQuery('listRates', { params: { id: memberId } });
  const jobs = useQuery('listJobs');
  const job = jobs.data?.items.find(({ id }) => id === jobId);
  const correcting = rates.data?.jobRates.find(
    (rate) => rate.jobId === jobId && rate.from === from,
  );
  if (!rates.data || (from && !correcting))
    return <MissingScreen title={t.jobRates} query={rates} />;
  if (!job) return <MissingScreen title={t.jobRates} query={jobs} />;
  return (
    <JobRateForm
      key={`${memberId} ${jobId} ${from}`}
      memberId={memberId}
      job={job}
      history={rates.data}
      correcting={correcting}
    />
  );
}

interface JobRateFormProps {
  memberId: string;
  job: CompanyJob;
  history: Reply<'listRates'>;
  correcting: JobRate | undefined;
}

function JobRateForm({
  memberId,
  job: { id: jobId, name },
  history: { employee, revision, jobRates },
  correcting,
}: JobRateFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const go = useGo();
  const finish = useFinish();
  const since = useSince();
  const terms = jobRates.filter((rate) => rate.jobId === jobId);
  const editing = useTermEditing({ terms, correcting });
  const titleOf = ({ hourlyRate }: JobRate): string => format.money(hourlyRate);
  const form = useForm({
    schema: schema.transform((rate) => ({ ...rate, jobId, ...editing.datesOf(rate.from) })),
    defaults: {
      hourlyRate: correcting ? format.decimalToEdit(correcting.hourlyRate) : '',
      from: editing.opensOn,
    },
    record: { revision, lines: terms.map((rate) => `${titleOf(rate)} · ${since(rate)}`) },
    async save(body, seen) {
      await write('setRate', { params: { id: memberId }, body, revision: seen });
      finish(t.saved);
    },
  });
  const rate = form.isEdited ? form.read() : undefined;

  return (
    <FormScreen title={name} eyebrow={format.person(employee)} form={form} submitLabel={t.save}>
      <Card gap={16}>
        <TextField
          label={t.rate}
          hint={t.jobRateHint}
          inputMode="decimal"
          {...form.field('hourlyRate')}
        />
        <StartOfTerm field={form.field('from')} editing={editing} />
      </Card>
      <CostPreview change={rate && { rate: { ...rate, memberId } }} />
      {correcting && editing.isWhollyOpen && (
        <RemoveButton
          label={t.remove}
          consequence={t.removeJobRateBody}
          preview={
            <CostPreview change={{ removeRate: { memberId, jobId, from: correcting.from } }} />
          }
          form={form}
          remove={() =>
            write('removeJobRate', {
              params: { id: memberId, jobId, from: correcting.from },
              revision,
            })
          }
        />
      )}
      {!correcting && (
        <TermHistory
          editing={editing}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectJobRate', { memberId, jobId, from })}
        />
      )}
    </FormScreen>
  );
}
