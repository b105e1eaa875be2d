import { filterByText } from '@attendance/domain/typed';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { LastUpdated, Pending } from '../../runtime';
import type { Feed } from '../../runtime/use-feed';
import { Button, EmptyState, ListScreen, SearchField, Text, type ScreenFrameProps } from '../../ui';
import { NotificationsOffer } from '../notifications';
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

const SEARCHABLE_FROM = 10;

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
  const { nothingFound } = useStrings(commonStrings);
  const [search, setSearch] = useState('');
  const nothing =
    items.length > 0 ? <Text color="muted">{nothingFound}</Text> : <EmptyState {...empty} />;

  return (
    <ListScreen
      {...list}
      items={filterByText(items, search, wordsOf)}
      keyOf={({ id }) => id}
      onEndReached={loadOlder}
      above={
        <>
          {tabs}
          <LastUpdated query={newest} />
          {items.length > 0 && <NotificationsOffer />}
          {(items.length >= SEARCHABLE_FROM || search !== '') && (
            <SearchField value={search} onChange={setSearch} />
          )}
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
