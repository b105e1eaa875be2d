import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormScreen, typed, useFinish, useForm, useToday, useWrite } from '#runtime';
import { Card, Choice, DateField, Text } from '#ui';
import { memberStrings } from '../member-strings';
import { strings } from '../strings';
import { WithMember } from '../with-member';
import { employmentStrings } from './strings';

export default function RestoreMemberScreen(): ReactNode {
  return <WithMember>{(member) => <RestoreForm member={member} />}</WithMember>;
}

function RestoreForm({ member }: { member: Member }): ReactNode {
  const t = {
    ...useStrings(commonStrings),
    ...useStrings(strings),
    ...useStrings(employmentStrings),
  };
  const { restore } = useStrings(memberStrings).changes;
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const finish = useFinish();
  const lastDay = member.leftOn ? [t.leavesOn(format.date(member.leftOn))] : [];

  const form = useForm({
    schema: z
      .object({ returns: z.boolean(), hiredOn: typed.date })
      .refine(({ returns, hiredOn }) => !returns || hiredOn > (member.leftOn ?? ''), {
        path: ['hiredOn'],
        params: { reason: 'hired_before_return' },
      }),
    defaults: { returns: true, hiredOn: today },
    record: { revision: member.revision, lines: lastDay },
    async save({ returns, hiredOn }, revision) {
      const body = { status: 'active', hiredOn: returns ? hiredOn : member.hiredOn } as const;
      await write('updateMember', { params: { id: member.id }, body, revision });
      finish(t.saved);
    },
  });

  return (
    <FormScreen
      title={restore.action}
      eyebrow={member.displayName}
      width="narrow"
      form={form}
      submitLabel={restore.action}
    >
      <Text color="muted">{[...lastDay, restore.body].join('. ')}</Text>
      <Card gap={16}>
        <Choice
          label={t.whatHappened}
          options={[
            { value: true, label: t.returns },
            { value: false, label: t.neverLeft },
          ]}
          {...form.field('returns')}
        />
        {form.values.returns ? (
          <DateField label={t.backOn} hint={t.backHint} today={today} {...form.field('hiredOn')} />
        ) : (
          <Text color="muted">{t.neverLeftHint}</Text>
        )}
      </Card>
    </FormScreen>
  );
}
