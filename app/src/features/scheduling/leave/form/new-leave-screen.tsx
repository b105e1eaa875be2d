import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  FormProblem,
  MissingScreen,
  useFinish,
  useMembership,
  useParams,
  useQuery,
} from '#runtime';
import { Button, Screen } from '#ui';
import { useLeaveTypes } from '../../../terms/leave-types';
import { strings } from '../strings';
import { CountNotice } from './count-notice';
import { likeliestTypeOf } from './leave-draft';
import { LeaveFields } from './leave-fields';
import { UnwrittenDays } from './unwritten-days';
import { useLeaveForm } from './use-leave-form';

export default function NewLeaveScreen(): ReactNode {
  const { memberId: ownId } = useMembership();
  const [{ memberId = ownId }] = useParams<'NewLeave'>();
  return <LeaveForOne key={memberId} memberId={memberId} />;
}

export function LeaveForOne({
  memberId,
  actions,
}: {
  memberId: string;
  actions?: ReactNode;
}): ReactNode {
  const t = useStrings(strings);
  const { person } = useFormat();
  const finish = useFinish();
  const { may, memberId: ownId } = useMembership();
  const mayDecide = may('rota.change', memberId);
  const { query, offered } = useLeaveTypes();
  const types = offered.filter(({ kind }) => mayDecide || kind !== 'absence');
  const other = useQuery(
    'listLeaveBalances',
    { query: { memberId } },
    { enabled: memberId !== ownId },
  ).data;
  const { form, preview } = useLeaveForm(
    memberId,
    { typeId: likeliestTypeOf(types) },
    ({ status }) => finish(status === 'open' ? t.sent : t.entered),
  );
  const title = mayDecide ? t.enter : t.ask;
  if (types.length === 0) return <MissingScreen title={title} query={query} />;

  return (
    <Screen
      title={title}
      eyebrow={other && person(other.employee)}
      actions={actions}
      width="narrow"
      footer={
        <>
          <CountNotice form={form} preview={preview} mayOverdraw={mayDecide} />
          <FormProblem form={form} />
          <Button
            label={mayDecide ? t.enter : t.send}
            disabled={!form.values.from}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      <LeaveFields form={form} types={types} memberId={memberId}>
        <UnwrittenDays form={form} counted={preview.answer} />
      </LeaveFields>
    </Screen>
  );
}
