import { because, type Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, useFinish, useForm, useWrite } from '#runtime';
import { CheckRow, ListCard, Text } from '#ui';
import { useTeams } from '../../company/teams';
import { memberStrings } from './member-strings';
import { WithMember } from './with-member';

const schema = z
  .object({ supervises: z.array(z.string()) })
  .refine(({ supervises }) => supervises.length > 0, because('team_required', 'Choose a team'));

export default function SupervisedTeamsScreen(): ReactNode {
  return <WithMember>{(member) => <SupervisedTeamsForm member={member} />}</WithMember>;
}

function SupervisedTeamsForm({ member }: { member: Member }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(memberStrings) };
  const teams = useTeams() ?? [];
  const write = useWrite();
  const finish = useFinish();
  const form = useForm({
    schema,
    defaults: { supervises: member.supervises },
    record: {
      revision: member.revision,
      lines: teams.filter(({ id }) => member.supervises.includes(id)).map(({ name }) => name),
    },
    async save({ supervises }, revision) {
      await write('updateMember', {
        params: { id: member.id },
        body: { role: 'supervisor', supervises },
        revision,
      });
      finish(t.saved);
    },
  });
  const { value: chosen, onChange } = form.field('supervises');

  return (
    <FormScreen
      title={t.supervises}
      eyebrow={member.displayName}
      width="narrow"
      form={form}
      submitLabel={t.save}
    >
      <Text color="muted">{t.supervisorHint}</Text>
      <ListCard>
        {teams.map(({ id, name }) => (
          <CheckRow
            key={id}
            label={name}
            value={chosen.includes(id)}
            onChange={(isOn) =>
              onChange(isOn ? [...chosen, id] : chosen.filter((other) => other !== id))
            }
          />
        ))}
      </ListCard>
    </FormScreen>
  );
}
