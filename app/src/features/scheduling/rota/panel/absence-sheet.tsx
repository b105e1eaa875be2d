import type { CompanyLeaveType } from '@attendance/contract';
import { ABSENCE_KINDS, absenceKindOf } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormProblem, typed, useForm, useToday, useWrite } from '#runtime';
import { Button, Choice, DateField, Select, Sheet, Text } from '#ui';
import { useLeaveTypes } from '../../../terms/leave-types';
import { offerCover } from '../../open-shifts';
import { describeHours } from '../../schedules';
import type { RotaCell } from '../week/rows';
import { strings } from './strings';

const schema = z.object({
  kind: z.enum([...ABSENCE_KINDS, 'unmark']),
  typeId: z.string(),
  from: typed.date,
  to: typed.date,
});

type Kind = z.output<typeof schema>['kind'];

interface AbsenceSheetProps {
  name: string;
  cell: RotaCell;
  onSaved: () => void;
  onClose: () => void;
}

export function AbsenceSheet({ name, cell, onSaved, onClose }: AbsenceSheetProps): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const { memberId, date, blocks, published } = cell;
  const { absence, leave } = published;
  const { all: types } = useLeaveTypes();
  const typesOf = (kind: Kind): CompanyLeaveType[] =>
    types.filter(
      (type) => absenceKindOf(type) === kind && (!type.archived || type.id === leave?.typeId),
    );
  const typeIdOf = ({ kind, typeId }: { kind: Kind; typeId: string }): string | undefined =>
    (typesOf(kind).find(({ id }) => id === typeId) ?? typesOf(kind)[0])?.id;

  const form = useForm({
    schema,
    defaults: { kind: absence ?? 'leave', typeId: leave?.typeId ?? '', from: date, to: date },
    guarded: false,
    record: {
      revision: cell.revision,
      lines: [absence ? t.kinds[absence] : describeHours(format, blocks)],
    },
    async save(chosen, revision) {
      const kind = chosen.kind === 'unmark' ? null : chosen.kind;
      await write('setAbsence', {
        params: { id: memberId },
        body: { ...chosen, kind, typeId: typeIdOf(chosen) },
        revision: chosen.from === date ? revision : undefined,
      });
      onSaved();
      if (kind) offerCover({ memberId, from: chosen.from, to: chosen.to });
    },
  });
  const kinds: Kind[] = leave?.isApproved ? [...ABSENCE_KINDS, 'unmark'] : [...ABSENCE_KINDS];
  const { kind } = form.values;

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">{t.atOnce}</Text>
      <Choice
        label={t.kindOfDay}
        hideLabel
        options={kinds.map((value) => ({ value, label: t.kinds[value] }))}
        {...form.field('kind')}
      />
      {typesOf(kind).length > 1 && (
        <Select
          label={t.typeOfLeave}
          options={typesOf(kind).map((type) => ({ value: type.id, label: type.name }))}
          {...form.field('typeId')}
          value={typeIdOf(form.values) ?? ''}
        />
      )}
      <DateField label={t.firstDay} today={today} {...form.field('from')} />
      <DateField
        label={t.lastDay}
        today={today}
        hint={kind === 'unmark' ? undefined : t.absenceHint}
        {...form.field('to')}
      />
    </Sheet>
  );
}
