import type { JobChoice } from '@attendance/domain/pay';
import type { KnownShift } from '@attendance/domain/workday';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useClient } from '#runtime';
import { Button, Card, Column, Icon, Row, Text } from '#ui';
import { jobChoiceStrings, JobSheet, useJobName } from '../../clock/job-choice';
import { usePunch } from './use-punch';

/** What someone with several jobs is working at, and the way to go on at another. */
export function JobCard({
  jobs,
  shift,
}: {
  jobs: readonly JobChoice[];
  shift: KnownShift | undefined;
}): ReactNode {
  const t = useStrings(jobChoiceStrings);
  const switchJob = usePunch(useClient().punch.switchJob);
  const [isPicking, setIsPicking] = useState(false);
  const jobId = shift?.jobId ?? null;
  if (!shift || jobs.length < 2) return null;

  return (
    <Card>
      <Row wrap>
        <Icon glyph={Briefcase} color="primary" />
        <Column gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text variant="caption">{t.job}</Text>
          <Text variant="strong">
            {jobId
              ? (jobs.find(({ id }) => id === jobId)?.name ?? <OtherJobName id={jobId} />)
              : t.usualWork}
          </Text>
        </Column>
        <Button
          label={t.switchJob}
          look="soft"
          compact
          busy={switchJob.busy}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <JobSheet
          jobs={jobs.filter(({ id }) => id !== jobId)}
          onPick={switchJob.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

/** That of a job which is not among their choices. Apart, so that Today asks for all jobs only then. */
function OtherJobName({ id }: { id: string }): ReactNode {
  return useJobName()(id) ?? '–';
}
