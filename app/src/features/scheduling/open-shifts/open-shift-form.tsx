import { MAX_BLOCK_NOTE_LENGTH, field, type OpenShift } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { timesOf, type Block } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormProblem, orEmpty, useForm, useMembership, useQuery, useWrite } from '#runtime';
import { Button, Select, TextField, Toggle } from '#ui';
import { JobField } from '../../clock/job-choice';
import { useTeams } from '../../company/teams';
import { BlockFields, describeHours, typedBlocks, USUAL_BLOCK } from '../schedules';
import type { PanelFrame } from './panel-frame';
import { strings } from './strings';

const schema = z.object({
  blocks: typedBlocks,
  jobId: z.string().nullable(),
  zoneId: z.string().nullable(),
  note: orEmpty(field.line(MAX_BLOCK_NOTE_LENGTH)),
  teamId: z.string().nullable(),
  needsApproval: z.boolean(),
});

interface OpenShiftFormProps {
  Frame: PanelFrame;
  date: LocalDate;
  teamId: string | undefined;
  /** The one that is edited, or that a new one starts as a copy of. */
  like: OpenShift | undefined;
  isNew: boolean;
  onSaved: (shift: OpenShift) => void;
  onClose: () => void;
}

export function OpenShiftForm({
  Frame,
  date,
  teamId,
  like,
  isNew,
  onSaved,
  onClose,
}: OpenShiftFormProps): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const format = useFormat();
  const write = useWrite();
  const plansForAll = useMembership().may('hours.manage');
  const zones = useQuery('listZones').data?.items ?? [];
  const teams = (useTeams() ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const teamOptions = plansForAll ? [{ value: null, label: t.everyone }, ...teams] : teams;
  const edited = isNew ? undefined : like;
  const { block = USUAL_BLOCK, needsApproval = true } = like ?? {};

  const form = useForm({
    schema,
    defaults: {
      blocks: [timesOf(block)],
      jobId: block.jobId ?? null,
      zoneId: block.zoneId ?? null,
      note: block.note ?? '',
      teamId: like?.teamId ?? (edited ? null : (teamId ?? teamOptions[0]?.value ?? null)),
      needsApproval,
    },
    guarded: false,
    record: edited && { revision: edited.revision, lines: [describeHours(format, [block])] },
    async save({ blocks: [hours = USUAL_BLOCK], jobId, zoneId, note, ...terms }, revision) {
      const saved: Block = {
        ...hours,
        jobId: jobId ?? undefined,
        zoneId: zoneId ?? undefined,
        note: note ?? undefined,
      };
      const body = { ...terms, date, block: saved };
      if (!edited) {
        const { id } = await write('createOpenShift', { body });
        return onSaved({ ...body, id, revision: 1, status: 'draft' });
      }
      await write('updateOpenShift', { params: { id: edited.id }, body, revision });
      onSaved(edited);
    },
  });

  return (
    <Frame
      title={edited ? t.openShift : t.newOpenShift}
      subtitle={format.longDay(date)}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={edited ? t.save : t.add}
            compact
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <BlockFields most={1} blocks={form.field('blocks')} bindTime={form.field} />
      <JobField {...form.field('jobId')} />
      {zones.length > 1 && (
        <Select
          label={t.site}
          options={[
            { value: null, label: t.anySite },
            ...zones.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.field('zoneId')}
        />
      )}
      {teamOptions.length > 1 && (
        <Select<string | null> label={t.team} options={teamOptions} {...form.field('teamId')} />
      )}
      <TextField label={t.note} {...form.field('note')} />
      <Toggle label={t.needsApproval} hint={t.needsApprovalHint} {...form.field('needsApproval')} />
    </Frame>
  );
}
