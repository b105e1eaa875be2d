import type { ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '#i18n';
import { Pending, useParams, useQuery, useWrite } from '#runtime';
import { Notice, Screen } from '#ui';
import { TimesForm } from '../../clock/corrections';
import { strings } from './strings';

export default function ApproveRequestScreen(): ReactNode {
  const t = useStrings(strings);
  const { language, wallClock, time } = useFormat();
  const write = useWrite();
  const [{ requestId }] = useParams<'ApproveRequest'>();
  const review = useQuery('getReview');
  const item = review.data?.items.find(({ id }) => id === requestId);

  if (item?.kind !== 'request') {
    return (
      <Screen title={t.approveTitle}>
        {review.data ? (
          <Notice title={describeReason(language, 'request_closed')} />
        ) : (
          <Pending query={review} />
        )}
      </Screen>
    );
  }
  const { punch } = item.request;
  return (
    <TimesForm
      labels={{ title: t.approveTitle, action: t.approve, done: t.outcome.approved }}
      employee={item.employee}
      shift={item.fix}
      filledIn={{
        date: wallClock.dateAt(Date.parse(item.at)),
        ...(punch && { [punch.edge]: time(punch.at) }),
      }}
      revision={item.fix?.shift?.revision ?? 0}
      save={({ reason, ...times }, shiftRevision) =>
        write('approveRequest', {
          params: { id: requestId },
          body: { ...times, note: reason, shiftRevision },
          revision: item.request.revision,
        })
      }
    />
  );
}
