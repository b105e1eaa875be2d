import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useQuery } from '#runtime';
import { Select, type FieldProps } from '#ui';
import { jobChoiceStrings } from './strings';

/** Stands for whichever job the rota has for the shift. */
export const JOB_ON_ROTA = '';

/** It shows nothing in a company with no jobs. */
export function JobField({
  offersRota,
  ...field
}: Omit<FieldProps<string | null>, 'label'> & { offersRota?: boolean }): ReactNode {
  const t = useStrings(jobChoiceStrings);
  const options = (useQuery('listJobs').data?.items ?? [])
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    options.length > 0 && (
      <Select
        label={t.job}
        options={[
          ...(offersRota ? [{ value: JOB_ON_ROTA, label: t.asOnRota }] : []),
          { value: null, label: t.usualWork },
          ...options,
        ]}
        {...field}
      />
    )
  );
}
