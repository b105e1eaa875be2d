import type { ReviewItem } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { EmptyState, ListScreen, NothingFound, Notice, useIsWide, useSearch } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { AcceptTogether } from './accept-together';
import { ReviewCard } from './review-card';
import { strings, type ReviewOutcome } from './strings';
import { shiftOf } from './what-came-first';

interface ReviewRow {
  item: ReviewItem;
  outcome?: ReviewOutcome;
}

/** An item comes back, to be decided afresh, if its shift has changed and it still waits. */
const keyOf = ({ item }: ReviewRow): string => `${item.id} ${shiftOf(item)?.revision}`;

const timeOf = ({ item }: ReviewRow): number =>
  'at' in item ? Date.parse(item.at) : Number.MAX_VALUE;

export default function ReviewScreen(): ReactNode {
  const t = useStrings(strings);
  const { person, decimal } = useFormat();
  const go = useGo();
  const isWide = useIsWide();
  const { teamId, field: teamField } = useTeamFilter();
  const review = useQuery('getReview', { query: { teamId } });
  // They keep their places, to show what was done and to lead to the shift after a slip.
  const [decided, setDecided] = useState<ReviewRow[]>([]);

  const {
    items = [],
    hasMore = false,
    unlistedWithoutRate = 0,
    openSinceYesterday = 0,
  } = review.data ?? {};
  const decidedKeys = new Set(decided.map(keyOf));
  const waiting = items
    .map((item): ReviewRow => ({ item }))
    .filter((entry) => !decidedKeys.has(keyOf(entry)));
  const entries = [...decided, ...waiting].sort((a, b) => timeOf(a) - timeOf(b));
  const search = useSearch(entries.length);
  const shown = filterByText(entries, search.sought, ({ item }) => person(item.employee));

  return (
    <ListScreen
      title={t.review}
      eyebrow={
        waiting.length > 0 ? t.left(`${decimal(waiting.length)}${hasMore ? '+' : ''}`) : undefined
      }
      width="desk"
      tools={
        isWide && (
          <>
            {teamField}
            {search.field}
          </>
        )
      }
      above={
        <>
          {!isWide && teamField}
          {review.data ? <LastUpdated query={review} /> : <Pending query={review} />}
          {unlistedWithoutRate > 0 && (
            <Notice
              title={t.withoutRate(unlistedWithoutRate)}
              body={t.withoutRateBody}
              onPress={() => go.to('StaffImport')}
            />
          )}
          {openSinceYesterday > 0 && (
            <Notice
              tone="neutral"
              title={t.stillOpen(openSinceYesterday)}
              body={t.stillOpenBody}
              onPress={() => go.to('Live')}
            />
          )}
          {review.data && waiting.length + unlistedWithoutRate === 0 && (
            <EmptyState
              icon={CircleCheck}
              title={t.emptyTitle}
              body={t.emptyBody}
              action={{ label: t.openReports, onPress: () => go.to('Reports') }}
            />
          )}
          {!isWide && search.field}
          <AcceptTogether items={shown.flatMap(({ item, outcome }) => (outcome ? [] : item))} />
        </>
      }
      items={shown}
      keyOf={keyOf}
      groupOf={isWide ? undefined : keyOf}
      renderItem={({ item, outcome }) => (
        <ReviewCard
          item={item}
          outcome={outcome}
          onDecided={(decision) =>
            setDecided((earlier) => [...earlier, { item, outcome: decision }])
          }
        />
      )}
      empty={entries.length > 0 && <NothingFound />}
      below={hasMore && <Notice tone="neutral" title={t.more} />}
    />
  );
}
