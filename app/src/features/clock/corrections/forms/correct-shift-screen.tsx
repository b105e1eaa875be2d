import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useMembership, useParams, useQuery, useWrite } from '#runtime';
import { formStrings } from './strings';
import { TimesForm } from './times-form';

export default function CorrectShiftScreen(): ReactNode {
  const t = useStrings(formStrings);
  const write = useWrite();
  const { may } = useMembership();
  const [{ shiftId, refusedPunchId }] = useParams<'CorrectShift'>();
  const params = { id: shiftId };
  const query = useQuery('getShift', { params });
  const mayCorrect = may('shifts.review', query.data?.memberId);
  const labels = mayCorrect
    ? { title: t.correct, action: t.saveCorrection, done: t.corrected }
    : { title: t.askCorrection, action: t.send, done: t.sent };

  if (!query.data) return <MissingScreen title={labels.title} query={query} />;
  return (
    <TimesForm
      key={shiftId}
      labels={labels}
      employee={mayCorrect ? query.data.employee : undefined}
      shift={query.data}
      jobId={mayCorrect ? query.data.jobId : undefined}
      flags={mayCorrect && query.data.needsReview ? query.data.flags : []}
      revision={query.data.revision}
      save={(body, revision) =>
        mayCorrect
          ? write('correctShift', { params, body: { ...body, refusedPunchId }, revision })
          : write('createRequest', { body: { ...body, kind: 'correction', shiftId } })
      }
    />
  );
}
