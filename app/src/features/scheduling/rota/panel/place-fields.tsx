import type { Block } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useQuery } from '#runtime';
import { Column, Row, Select } from '#ui';
import { strings } from './strings';

type JobAndSite = Pick<Block, 'zoneId' | 'jobId'>;

interface PlaceFieldsProps {
  blocks: readonly JobAndSite[];
  /** With the one that was chosen. */
  onChange: (place: JobAndSite) => void;
}

const [NONE, MIXED] = ['', 'mixed'];
/** The rota's screen keeps both lists fresh, and this is drawn anew for every cell that the keys pass. */
const AS_KEPT = { isReadOnEntry: false };

/** The job and site of one block or many, each only where the company has a choice. */
export function PlaceFields({ blocks, onChange }: PlaceFieldsProps): ReactNode {
  const t = useStrings(strings);
  const jobs = (useQuery('listJobs', undefined, AS_KEPT).data?.items ?? []).filter(
    ({ id, archived }) => !archived || blocks.some(({ jobId }) => jobId === id),
  );
  const zones = useQuery('listZones', undefined, AS_KEPT).data?.items ?? [];

  function select(
    name: keyof JobAndSite,
    label: string,
    none: string,
    items: { id: string; name: string }[],
  ): ReactNode {
    const [only = NONE, ...others] = new Set(blocks.map((block) => block[name] ?? NONE));
    return (
      <Column grow style={{ minWidth: 120 }}>
        <Select
          label={label}
          options={[
            ...(others.length > 0 ? [{ value: MIXED, label: t.mixed }] : []),
            { value: NONE, label: none },
            ...items.map((item) => ({ value: item.id, label: item.name })),
          ]}
          value={others.length > 0 ? MIXED : only}
          onChange={(id) => id !== MIXED && onChange({ [name]: id || undefined })}
        />
      </Column>
    );
  }

  const hasSites = zones.length > 1 || blocks.some(({ zoneId }) => zoneId);
  return (
    (jobs.length > 0 || hasSites) && (
      <Row wrap gap={8} align="flex-start">
        {jobs.length > 0 && select('jobId', t.job, t.none, jobs)}
        {hasSites && select('zoneId', t.site, t.anywhere, zones)}
      </Row>
    )
  );
}
