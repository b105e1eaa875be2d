import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useQuery } from '#runtime';
import { Notice } from '#ui';
import { lockStrings } from './strings';

interface RefusedPunchesNoticeProps {
  through: LocalDate;
  onPress: () => void;
}

/** The lock does not wait for these, though each may stand for hours that were worked. */
export function RefusedPunchesNotice({ through, onPress }: RefusedPunchesNoticeProps): ReactNode {
  const t = useStrings(lockStrings);
  const { wallClock } = useFormat();
  const { length: count } = (useQuery('getReview').data?.items ?? []).filter(
    (item) =>
      item.kind === 'refused_punch' &&
      !item.locked &&
      item.fix?.basis !== 'recorded' &&
      wallClock.dateAt(Date.parse(item.fix?.startAt ?? item.at)) <= through,
  );
  return (
    count > 0 && (
      <Notice title={t.refusedPunches(count)} body={t.refusedPunchesBody} onPress={onPress} />
    )
  );
}
