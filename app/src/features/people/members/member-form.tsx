import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, useFinish, useForm, useToday, useWrite } from '#runtime';
import { Card, DateField, Text, TextField } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { memberFields } from './member-fields';
import { memberStrings } from './member-strings';
import { strings } from './strings';
import { TeamSelect } from './team-select';

/** Edits a member's details, or with no member adds one. */
export function MemberForm({ member }: { member?: Member }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings), ...useStrings(memberStrings) };
  const write = useWrite();
  const finish = useFinish();
  const today = useToday();
  // Someone who is added from a team's list would otherwise not appear in it.
  const { teamId: teamInView } = useTeamFilter();
  const hasAccount = member?.account === 'joined';

  const form = useForm({
    schema: memberFields,
    defaults: {
      displayName: member?.displayName ?? '',
      email: member?.email ?? '',
      payrollId: member?.payrollId ?? '',
      hourlyRate: '',
      teamId: teamInView ?? null,
      hiredOn: '',
    },
    record: member && {
      revision: member.revision,
      lines: [member.displayName, member.email, member.payrollId].filter((line) => line !== null),
    },
    async save({ hourlyRate, teamId, hiredOn, ...details }, revision) {
      if (member) {
        const body = { ...details, email: hasAccount ? undefined : details.email };
        await write('updateMember', { params: { id: member.id }, body, revision });
      } else await write('addMember', { body: { ...details, hourlyRate, teamId, hiredOn } });
      finish(member ? t.saved : t.added(details.displayName));
    },
  });

  return (
    <FormScreen
      title={member ? t.details : t.add}
      eyebrow={member?.displayName}
      width="narrow"
      form={form}
      submitLabel={member ? t.save : t.addNow}
    >
      {!member && <Text color="muted">{t.addHint}</Text>}
      <Card gap={16}>
        <TextField
          label={t.name}
          autoCapitalize="words"
          autoFocus={!member}
          {...form.field('displayName')}
        />
        {!hasAccount && (
          <TextField
            label={t.email}
            hint={t.emailHint}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            {...form.field('email')}
          />
        )}
        {!member && (
          <TextField
            label={t.rate}
            hint={t.optional}
            inputMode="decimal"
            {...form.field('hourlyRate')}
          />
        )}
        <TextField
          label={t.payrollId}
          hint={t.optional}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('payrollId')}
        />
        {!member && <TeamSelect label={t.team} {...form.field('teamId')} />}
        {!member && (
          <DateField label={t.hiredOn} hint={t.optional} today={today} {...form.field('hiredOn')} />
        )}
      </Card>
    </FormScreen>
  );
}
