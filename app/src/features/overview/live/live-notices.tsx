import { MINUTE } from '@attendance/domain/calendar';
import Flag from 'lucide-react-native/icons/flag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useQuery } from '#runtime';
import { Column, Notice, Row, useIsWide } from '#ui';
import { NoScheduleNotice } from '../../payroll/periods';
import { useReviewCount } from '../../payroll/review';
import { strings } from './strings';

/** What a manager should see to, each leading to where it is done. */
export function LiveNotices({
  teamId,
  lacksSchedule,
}: {
  teamId: string | undefined;
  lacksSchedule: boolean;
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const hasSideBar = useIsWide();
  const toReview = useReviewCount(teamId);
  const nearing =
    useQuery('getWeeklyForecast', { query: { teamId } }, { everyMs: 5 * MINUTE }).data?.items
      .length ?? 0;
  const notices = [
    toReview > 0 && !hasSideBar && (
      <Notice
        key="review"
        icon={Flag}
        title={t.toReview(toReview)}
        onPress={() => go.to('Review')}
      />
    ),
    nearing > 0 && (
      <Notice
        key="overtime"
        icon={TrendingUp}
        title={t.nearThreshold(nearing)}
        onPress={() => go.to('WeeklyForecast')}
      />
    ),
    lacksSchedule && <NoScheduleNotice key="hours" />,
  ].filter((notice) => notice !== false);

  // At a desk each line is a person fewer in sight, and the side bar has Review's count.
  if (!hasSideBar || notices.length === 0) return notices;
  return (
    <Row gap={8} align="flex-start">
      {notices.map((notice) => (
        <Column key={notice.key} grow>
          {notice}
        </Column>
      ))}
    </Row>
  );
}
