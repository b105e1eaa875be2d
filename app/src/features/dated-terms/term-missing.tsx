import type { ReactNode } from 'react';
import { describeReason, useFormat } from '../../i18n';
import { Pending, type Query } from '../../runtime';
import { Notice, Screen } from '../../ui';

/** In place of a term's form while its list has not come, or no longer has it. */
export function TermMissing({ title, query }: { title: string; query: Query<unknown> }): ReactNode {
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
