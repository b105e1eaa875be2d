import type { ReactNode } from 'react';
import { describeReason, useFormat } from '../i18n';
import { Notice, Screen } from '../ui';
import { Pending } from './loaded';
import type { Query } from './use-query';

/** In place of a screen about one thing, while the reply has not come or no longer has that thing. */
export function MissingScreen({
  title,
  query,
}: {
  title: string;
  query: Query<unknown>;
}): ReactNode {
  const { language } = useFormat();
  return (
    <Screen title={title}>
      {query.data ? (
        <Notice title={describeReason(language, 'not_found')} />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
