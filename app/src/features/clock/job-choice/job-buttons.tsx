import type { JobChoice } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Button, Sheet } from '#ui';
import { jobChoiceStrings } from './strings';

interface JobButtonsProps {
  jobs: readonly JobChoice[];
  disabled?: boolean;
  onPick: (jobId: string | null) => unknown;
}

export function JobButtons({ jobs, disabled, onPick }: JobButtonsProps): ReactNode {
  const t = useStrings(jobChoiceStrings);
  return jobs.map(({ id, name }) => (
    <Button
      key={id ?? ''}
      label={name ?? t.usualWork}
      look="soft"
      disabled={disabled}
      onPress={() => onPick(id)}
    />
  ));
}

export function JobSheet({
  jobs,
  onPick,
  onClose,
}: JobButtonsProps & { onClose: () => void }): ReactNode {
  const t = useStrings(jobChoiceStrings);

  function pick(jobId: string | null): void {
    onClose();
    onPick(jobId);
  }

  return (
    <Sheet title={t.whichJob} onClose={onClose}>
      <JobButtons jobs={jobs} onPick={pick} />
    </Sheet>
  );
}
