import { inForceOn } from '@attendance/domain/calendar';
import type { JobRate } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useQuery, useToday } from '#runtime';
import { Card, Column, Heading, ListRow, Select, Text } from '#ui';
import { useSince } from '../dated-terms';
import { strings } from './strings';

/** A person's jobs with their rates. In a company with no jobs it shows nothing. */
export function JobRatesList({
  memberId,
  jobRates,
}: {
  memberId: string;
  jobRates: JobRate[];
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const since = useSince();
  const jobs = (useQuery('listJobs').data?.items ?? []).map((job) => {
    const own = jobRates.filter(({ jobId }) => jobId === job.id);
    return { ...job, rate: inForceOn(own, today) ?? own.at(-1) };
  });
  const others = jobs.filter(({ rate, archived }) => !rate && !archived);
  const open = (jobId: string): void => go.to('JobRates', { memberId, jobId });
  if (others.length + jobRates.length === 0) return null;

  return (
    <Card gap={4}>
      <Heading>{t.jobRates}</Heading>
      <Text variant="caption">{t.jobRatesHint}</Text>
      {jobs.map(
        ({ id, name, rate }) =>
          rate && (
            <ListRow
              key={id}
              title={name}
              subtitle={since(rate)}
              trailing={<Text variant="strong">{format.money(rate.hourlyRate)}</Text>}
              onPress={() => open(id)}
            />
          ),
      )}
      {others.length > 0 && (
        <Column style={{ marginTop: 8 }}>
          <Select
            label={t.addJob}
            options={others.map(({ id, name }) => ({ value: id, label: name }))}
            value=""
            onChange={open}
          />
        </Column>
      )}
    </Card>
  );
}
