import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormScreen, orEmpty, typed, useFinish, useForm, useToday, useWrite } from '#runtime';
import { Card, DateField, Heading, ListCard, ListRow, Toggle, useConfirm } from '#ui';
import { daysAfterLeaving, offerCover } from '../../../scheduling/open-shifts';
import { strings } from '../strings';
import { WithMember } from '../with-member';
import { employmentStrings } from './strings';

const schema = z.object({
  hiredOn: orEmpty(typed.hireDate),
  leftOn: orEmpty(typed.date),
  worksShifts: z.boolean(),
  onPayroll: z.boolean(),
  from: typed.date,
});

const SWITCHES = ['worksShifts', 'onPayroll'] as const;

export default function EmploymentScreen(): ReactNode {
  return <WithMember>{(member) => <EmploymentForm member={member} />}</WithMember>;
}

function EmploymentForm({ member }: { member: Member }): ReactNode {
  const t = {
    ...useStrings(commonStrings),
    ...useStrings(strings),
    ...useStrings(employmentStrings),
  };
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const finish = useFinish();
  const confirm = useConfirm();
  const { hiredOn, leftOn, worksShifts, onPayroll } = member;

  const form = useForm({
    schema,
    defaults: { hiredOn: hiredOn ?? '', leftOn: leftOn ?? '', worksShifts, onPayroll, from: today },
    record: {
      revision: member.revision,
      lines: [
        hiredOn && t.since(format.date(hiredOn)),
        leftOn && t.leavesOn(format.date(leftOn)),
        worksShifts ? t.worksShifts : t.offRota,
        onPayroll ? t.onPayroll : t.offPayroll,
      ].filter((line) => line !== null),
    },
    async save(values, revision) {
      // Sent again, a switch that was set for a later day would start today.
      const untouched = SWITCHES.filter((name) => values[name] === member[name]);
      const body = { ...values, ...Object.fromEntries(untouched.map((name) => [name, undefined])) };
      await write('updateMember', { params: { id: member.id }, body, revision });
      finish(t.saved);
      if (values.leftOn && values.leftOn !== leftOn)
        offerCover(daysAfterLeaving(member.id, values.leftOn, today));
    },
  });

  async function submit(): Promise<void> {
    const lastDay = form.read()?.leftOn;
    if (lastDay && lastDay < today && member.status === 'active') {
      const title = t.pastTitle(member.displayName, format.date(lastDay));
      if (!(await confirm({ title, body: t.pastBody, action: t.endAccess, destructive: true })))
        return;
    }
    await form.submit();
  }
  const dateField = (name: 'hiredOn' | 'leftOn' | 'from', hint: string): ReactNode => (
    <DateField
      label={t[name]}
      hint={hint}
      today={today}
      {...form.field(name)}
      onSubmitEditing={submit}
    />
  );

  const { values } = form;
  const joinsPayroll = values.onPayroll && !onPayroll;
  const hasWage = (member.hourlyRate ?? member.monthlySalary) !== null;
  const isDated =
    values.worksShifts !== worksShifts ||
    joinsPayroll ||
    (values.onPayroll !== onPayroll && hasWage);

  return (
    <FormScreen
      title={t.employment}
      eyebrow={format.person(member.displayName)}
      width="narrow"
      form={{ ...form, submit }}
      submitLabel={t.save}
    >
      <Card gap={16}>
        {dateField('hiredOn', t.hiredHint)}
        {dateField('leftOn', t.leftHint)}
      </Card>
      {member.account !== 'deleted' && (
        <ListCard>
          {SWITCHES.map((name) => {
            const from = values[name] === member[name] && member[`${name}From`];
            const hint = [t[`${name}Hint`], from && t.setFrom(member[name], format.date(from))];
            return (
              <Toggle
                key={name}
                label={t[name]}
                hint={hint.filter(Boolean).join('. ')}
                {...form.field(name)}
              />
            );
          })}
        </ListCard>
      )}
      {isDated && <Card>{dateField('from', joinsPayroll ? t.unpaidBefore : t.fromHint)}</Card>}
      {member.earlierSpells.length > 0 && (
        <>
          <Heading>{t.earlierSpells}</Heading>
          <ListCard>
            {member.earlierSpells.map((spell) => (
              <ListRow
                key={spell.leftOn}
                title={t.spell(
                  spell.hiredOn && format.date(spell.hiredOn),
                  format.date(spell.leftOn),
                )}
              />
            ))}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}
