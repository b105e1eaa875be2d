import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { commonStrings, describeFailure, useFormat, useStrings } from '../i18n';
import { EmptyState, Notice, Skeleton } from '../ui';
import { useClient, useSignal } from './app-context';
import { useWhen } from './use-now';
import { useUpdatedAt, type Query } from './use-query';

/** Stands in for data that has not come: a skeleton, or what went wrong and a way to try again. */
export function Pending({ query }: { query: Query<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  const { language } = useFormat();
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="attention"
      title={t.couldNotLoad}
      body={describeFailure(language, query.error)}
      action={{ label: t.tryAgain, onPress: query.reload }}
    />
  );
}

/** Says how old the data is, while it cannot be refreshed. */
export function LastUpdated({ query }: { query: Query<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  const when = useWhen();
  const updatedAt = useUpdatedAt(query);
  const connection = useSignal(useClient().connection);
  if (!updatedAt || (!query.error && connection === 'online')) return null;
  return <Notice tone="neutral" icon={CloudOff} title={t.lastUpdated(when(updatedAt))} />;
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data === undefined) return <Pending query={query} />;
  return (
    <>
      <LastUpdated query={query} />
      {children(query.data)}
    </>
  );
}
