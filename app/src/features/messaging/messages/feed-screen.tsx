import { filterByText } from '@attendance/domain/typed';
import type { ComponentProps, ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, type Feed } from '#runtime';
import {
  Button,
  EmptyState,
  ListScreen,
  NothingFound,
  useSearch,
  type ScreenFrameProps,
} from '#ui';
import { NotificationsOffer } from '../pushes';
import { strings } from './strings';

/** What is around a list, and the same for all three. */
export interface FeedFrame extends ScreenFrameProps {
  tabs: ReactNode;
}

interface FeedItem {
  id: string;
  title: string;
  body: string;
  authorName?: string;
}

interface FeedScreenProps<Item> extends FeedFrame {
  feed: Feed<Item>;
  renderItem: (item: Item) => ReactNode;
  tools?: ReactNode;
  empty: ComponentProps<typeof EmptyState>;
}

const wordsOf = ({ title, body, authorName }: FeedItem): string =>
  [title, body, authorName].join(' ');

export function FeedScreen<Item extends FeedItem>({
  feed: { newest, items, loadOlder, isLoadingOlder },
  tabs,
  tools,
  empty,
  ...list
}: FeedScreenProps<Item>): ReactNode {
  const t = useStrings(strings);
  const search = useSearch(items.length);
  const nothing = items.length > 0 ? <NothingFound /> : <EmptyState {...empty} />;

  return (
    <ListScreen
      {...list}
      items={filterByText(items, search.sought, wordsOf)}
      keyOf={({ id }) => id}
      onEndReached={loadOlder}
      above={
        <>
          {tabs}
          <LastUpdated query={newest} />
          {items.length > 0 && <NotificationsOffer />}
          {search.field}
          {tools}
        </>
      }
      empty={newest.data ? nothing : <Pending query={newest} />}
      below={
        loadOlder && (
          <Button
            label={t.showOlder}
            look="plain"
            compact
            busy={isLoadingOlder}
            onPress={loadOlder}
          />
        )
      }
    />
  );
}
