import { policyOn } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery, useToday } from '#runtime';
import { PayRulesForm } from './pay-rules-form';
import { strings } from './strings';

export default function PayRulesScreen(): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const [{ from }] = useParams<'CorrectPayRules'>();
  const query = useQuery('listPayRules');
  const policies = query.data?.items;
  const correcting = policies?.find((policy) => policy.from === from);

  if (!policies || (from && !correcting)) return <MissingScreen title={t.title} query={query} />;
  return (
    <PayRulesForm
      key={from}
      start={correcting ?? { ...policyOn(policies, today), from: today }}
      policies={policies}
      revision={query.data?.revision ?? 0}
      correcting={correcting}
    />
  );
}
