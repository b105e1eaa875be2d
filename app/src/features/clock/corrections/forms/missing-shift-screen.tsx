import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, useParams, useQuery, useWrite } from '#runtime';
import { JOB_ON_ROTA } from '../../job-choice';
import { formStrings } from './strings';
import { TimesForm } from './times-form';
import type { GivenTimes } from './times-schema';

export default function MissingShiftScreen(): ReactNode {
  const t = useStrings(formStrings);
  const write = useWrite();
  const { may, memberId: ownId } = useMembership();
  const [{ memberId = ownId, refusedPunchId, ...filledIn }] = useParams<'MissingShift'>();
  const mayAdd = may('shifts.review', memberId);
  const member = useQuery('getMember', { params: { id: memberId } }, { enabled: mayAdd });

  function save({ startAt = '', endAt = '', jobId, reason }: GivenTimes): Promise<unknown> {
    return mayAdd
      ? write('addShift', { body: { memberId, startAt, endAt, jobId, reason, refusedPunchId } })
      : write('createRequest', { body: { kind: 'missing_shift', startAt, endAt, jobId, reason } });
  }

  return (
    <TimesForm
      labels={
        mayAdd
          ? { title: t.add, action: t.saveShift, done: t.added }
          : { title: t.askMissing, action: t.send, done: t.sent }
      }
      employee={member.data?.displayName}
      filledIn={filledIn}
      jobId={JOB_ON_ROTA}
      save={save}
    />
  );
}
