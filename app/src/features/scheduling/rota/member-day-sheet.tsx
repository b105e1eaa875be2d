import type { CompanyLeaveType } from '@attendance/contract';
import { ABSENCE_KINDS, absenceKindOf, sameBlocks, type Block } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormProblem, typed, useForm, useToday, useWrite } from '#runtime';
import { Button, Choice, DateField, Select, Sheet, Text } from '#ui';
import { CostPreview, useOverlapFixes } from '../../payroll/cost-preview';
import { useLeaveTypes } from '../../terms/leave-types';
import { BlockFields, dayStrings, describeHours, typedBlocks, USUAL_BLOCK } from '../schedules';
import type { MemberDay } from './rota-row';
import { strings } from './strings';

/** Each kind of change checks only its own fields. */
const change = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('hours'), blocks: typedBlocks }),
  z.object({ kind: z.enum(['off', 'usual']) }),
  z.object({
    kind: z.enum([...ABSENCE_KINDS, 'unmark']),
    typeId: z.string(),
    from: typed.date,
    to: typed.date,
  }),
]);

type DayChange = z.output<typeof change>;
type Kind = DayChange['kind'];

const schema = z.preprocess(
  (values: { kind: Kind; typeId: string; blocks: Block[]; from: string; to: string }) => values,
  change,
);

/** Nothing where the day keeps the blocks that it has. */
function newHoursOf(
  chosen: DayChange,
  current: readonly Block[],
): { blocks: Block[] | null } | null {
  if ('from' in chosen) return null;
  if (chosen.kind === 'usual') return { blocks: null };
  const blocks = chosen.kind === 'hours' ? chosen.blocks : [];
  return sameBlocks(blocks, current) ? null : { blocks };
}

export function MemberDaySheet({
  day,
  onClose,
}: {
  day: MemberDay;
  onClose: () => void;
}): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(dayStrings), ...useStrings(strings) };
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const fixes = useOverlapFixes();
  const { member, date, blocks, absence, leave, changed } = day;
  const { all: types } = useLeaveTypes();
  const typesOf = (kind: Kind): CompanyLeaveType[] =>
    types.filter(
      (type) => absenceKindOf(type) === kind && (!type.archived || type.id === leave?.typeId),
    );
  const typeIdOf = ({ kind, typeId }: { kind: Kind; typeId: string }): string | undefined =>
    (typesOf(kind).find(({ id }) => id === typeId) ?? typesOf(kind)[0])?.id;
  const params = { id: member.id, date };

  async function save(chosen: DayChange, revision = day.revision): Promise<void> {
    if ('from' in chosen) {
      const kind = chosen.kind === 'unmark' ? null : chosen.kind;
      return write('setAbsence', {
        params,
        body: { ...chosen, kind, typeId: typeIdOf(chosen) },
        revision,
      });
    }
    const newHours = newHoursOf(chosen, blocks);
    const body = newHours && { ...newHours, trimOverlaps: fixes.trimOverlaps };
    if (body) await write('changeDay', { params, body, revision: revision++ });
    if (absence)
      await write('setAbsence', { params, body: { from: date, to: date, kind: null }, revision });
  }

  const form = useForm({
    schema,
    defaults: {
      kind: absence ?? (blocks.length > 0 ? 'hours' : 'off'),
      typeId: leave?.typeId ?? '',
      blocks: blocks.length > 0 ? [...blocks] : [USUAL_BLOCK],
      from: date,
      to: date,
    },
    guarded: false,
    record: {
      revision: day.revision,
      lines: [absence ? t.kinds[absence] : describeHours(format, blocks)],
    },
    save: (chosen, revision) => save(chosen, revision).then(onClose),
  });

  const kinds: Kind[] = ['hours', 'off', ...ABSENCE_KINDS];
  if (leave?.isApproved) kinds.push('unmark');
  else if (changed) kinds.push('usual');
  const { kind } = form.values;
  const typedChange = date <= today || form.isEdited ? form.read() : undefined;
  const hours = typedChange && newHoursOf(typedChange, blocks);

  return (
    <Sheet
      title={member.displayName}
      onClose={onClose}
      footer={
        <>
          <CostPreview
            brief
            fixes={fixes}
            change={hours && { day: { ...hours, memberId: member.id, date } }}
          />
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">{format.longDay(date)}</Text>
      <Choice
        label={t.kindOfDay}
        hideLabel
        options={kinds.map((value) => ({ value, label: t.kinds[value] }))}
        {...form.field('kind')}
      />
      {typesOf(kind).length > 1 && (
        <Select
          label={t.typeOfLeave}
          options={typesOf(kind).map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('typeId')}
          value={typeIdOf(form.values) ?? ''}
        />
      )}
      {kind === 'hours' && <BlockFields blocks={form.field('blocks')} bindTime={form.field} />}
      {(kind === 'leave' || kind === 'sick' || kind === 'unmark') && (
        <>
          <DateField label={t.firstDay} today={today} {...form.field('from')} />
          <DateField
            label={t.lastDay}
            today={today}
            hint={kind === 'unmark' ? undefined : t.absenceHint}
            {...form.field('to')}
          />
        </>
      )}
    </Sheet>
  );
}
