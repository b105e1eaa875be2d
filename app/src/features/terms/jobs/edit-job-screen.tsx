import { jobNameSchema, type CompanyJob } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import {
  FormScreen,
  MissingScreen,
  useFinish,
  useForm,
  useParams,
  useQuery,
  useWrite,
} from '#runtime';
import { Card, TextField, Toggle } from '#ui';
import { strings } from './strings';

const schema = z.object({ name: jobNameSchema, archived: z.boolean() });

export default function EditJobScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ jobId }] = useParams<'EditJob'>();
  const jobs = useQuery('listJobs');
  const job = jobs.data?.items.find(({ id }) => id === jobId);
  if (jobId && !job) return <MissingScreen title={t.edit} query={jobs} />;
  return <JobForm key={jobId} job={job} />;
}

function JobForm({ job }: { job: CompanyJob | undefined }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const write = useWrite();
  const finish = useFinish();
  const form = useForm({
    schema,
    defaults: { name: job?.name ?? '', archived: job?.archived ?? false },
    record: job && {
      revision: job.revision,
      lines: job.archived ? [job.name, t.archived] : [job.name],
    },
    async save(body, revision) {
      await (job
        ? write('updateJob', { params: { id: job.id }, body, revision })
        : write('createJob', { body: { name: body.name } }));
      finish(t.saved);
    },
  });

  return (
    <FormScreen title={job ? t.edit : t.add} width="narrow" form={form} submitLabel={t.save}>
      <Card>
        <TextField label={t.name} autoFocus={!job} {...form.field('name')} />
        {job && <Toggle label={t.archived} hint={t.archivedHint} {...form.field('archived')} />}
      </Card>
    </FormScreen>
  );
}
