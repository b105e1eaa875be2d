import type { Input } from '@attendance/contract';
import type { ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { FormProblem, useFinish, useForm, usePreview, useWrite } from '#runtime';
import { Button, Column, Screen, Text } from '#ui';
import { useLeaveTypes } from '../../../terms/leave-types';
import { strings } from '../strings';
import { useLeaveWords } from '../use-leave-words';
import { leaveDraftSchema, likeliestTypeOf, NO_LEAVE, type LeaveDraft } from './leave-draft';
import { LeaveFields } from './leave-fields';

const FINDINGS = ['overdrawn', 'alreadyOff', 'withoutRota'] as const;

export function LeaveForSeveral({
  memberIds,
  actions,
}: {
  memberIds: string[];
  actions: ReactNode;
}): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const words = useLeaveWords();
  const write = useWrite();
  const finish = useFinish();
  const { offered } = useLeaveTypes();
  const bodyOf = ({
    typeId,
    from,
    to,
    hours,
  }: LeaveDraft): Input<'createLeaveForMany'>['body'] => ({
    memberIds,
    typeId,
    from,
    to,
    minutes: hours ?? undefined,
  });
  const form = useForm({
    schema: leaveDraftSchema,
    defaults: { ...NO_LEAVE, typeId: likeliestTypeOf(offered) },
    async save(draft) {
      await write('createLeaveForMany', { body: { ...bodyOf(draft), note: draft.note } });
      finish(t.entered);
    },
  });
  const draft = form.read();
  const { answer, error } = usePreview(draft ? bodyOf(draft) : null, (api, body) =>
    api.call('previewLeaveForMany', { body }),
  );

  return (
    <Screen
      title={t.enter}
      eyebrow={t.people(memberIds.length)}
      actions={actions}
      width="narrow"
      footer={
        <>
          <Column gap={0} role="status">
            <Text variant={draft ? 'strong' : 'body'}>
              {form.values.from ? words.days(form.values) : t.pickDays}
            </Text>
            {draft && !answer && !error && <Text variant="caption">{t.counting}</Text>}
            {answer &&
              FINDINGS.filter((finding) => answer[finding].count > 0).map((finding) => (
                <Text
                  key={finding}
                  variant="caption"
                  color={finding === 'overdrawn' ? 'attention' : 'muted'}
                >
                  {t[finding](words.people(answer[finding]))}
                </Text>
              ))}
          </Column>
          <FormProblem
            form={{
              problem: form.problem ?? (error ? describeFailure(language, error) : undefined),
            }}
          />
          <Button
            label={t.enter}
            disabled={!form.values.from}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <LeaveFields form={form} types={offered} />
    </Screen>
  );
}
