import type { ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '#i18n';
import { MissingScreen, Pending, useParams, useQuery, useWrite } from '#runtime';
import { Notice, Screen } from '#ui';
import { TimesForm } from '../../clock/corrections';
import { useTeamFilter } from '../../company/teams';
import { strings } from './strings';

export default function ApproveRequestScreen(): ReactNode {
  const t = useStrings(strings);
  const { language, wallClock, time } = useFormat();
  const write = useWrite();
  const [{ requestId }] = useParams<'ApproveRequest'>();
  const { teamId } = useTeamFilter();
  const review = useQuery('getReview', { query: { teamId } });
  const item = review.data?.items.find(({ id }) => id === requestId);
  const request = item?.kind === 'request' ? item.request : undefined;
  // A punch finds its shift afresh. Any other request stays with the one that it names.
  const ownId = (request?.punch && request.kind !== 'gap' ? null : request?.shiftId) ?? '';
  const own = useQuery('getShift', { params: { id: ownId } }, { enabled: ownId !== '' });

  if (ownId && !own.data) return <MissingScreen title={t.approveTitle} query={own} />;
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
  const target = item.fix ? item.fix.shift : own.data;
  const asked = punch && !target ? null : item.request;
  const startAt = item.fix?.startAt ?? asked?.startAt ?? target?.startAt;
  const endAt = item.fix ? item.fix.endAt : (asked?.endAt ?? target?.endAt ?? null);
  const shown = startAt ? { startAt, endAt } : null;
  return (
    <TimesForm
      labels={{ title: t.approveTitle, action: t.approve, done: t.outcome.approved }}
      employee={item.employee}
      shift={shown}
      flags={target?.flags}
      filledIn={{
        date: wallClock.dateAt(Date.parse(item.at)),
        ...(punch && { [punch.edge]: time(punch.at) }),
      }}
      revision={target?.revision ?? 0}
      save={({ reason, ...times }, shiftRevision) =>
        write('approveRequest', {
          params: { id: requestId },
          body: { ...shown, ...times, note: reason, shiftRevision },
          revision: item.request.revision,
        })
      }
    />
  );
}
