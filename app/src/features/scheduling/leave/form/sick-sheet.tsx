import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { FormProblem, useMembership } from '#runtime';
import { Button, Sheet, Text, useToast } from '#ui';
import { strings } from '../strings';
import { CountNotice } from './count-notice';
import type { TypedLeave } from './leave-draft';
import { UnwrittenDays } from './unwritten-days';
import { useLeaveForm } from './use-leave-form';

export function SickSheet({
  draft,
  onClose,
}: {
  draft: Partial<TypedLeave>;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const toast = useToast();
  const { memberId, may } = useMembership();
  const mayDecide = may('rota.change', memberId);

  function finish(): void {
    toast(t.sickReported);
    onClose();
  }

  const { form, preview } = useLeaveForm(memberId, draft, finish, false);
  return (
    <Sheet
      title={t.sickToday}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={mayDecide ? t.enter : t.tellManager}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      {!mayDecide && <Text>{t.sickBody}</Text>}
      <UnwrittenDays form={form} counted={preview.answer} />
      <CountNotice form={form} preview={preview} mayOverdraw={mayDecide} />
    </Sheet>
  );
}
