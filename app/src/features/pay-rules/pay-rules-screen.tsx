import { policyOn } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { useParams, useQuery, useToday } from '../../runtime';
import { TermMissing } from '../dated-terms';
import { PayRulesForm } from './pay-rules-form';
import { strings } from './strings';

export default function PayRulesScreen(): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const [{ from }] = useParams<'CorrectPayRules'>();
  const query = useQuery('listPayRules');
  const policies = query.data?.items;
  const correcting = policies?.find((policy) => policy.from === from);

  if (!policies || (from && !correcting)) return <TermMissing title={t.title} query={query} />;
  const policy = correcting ?? policyOn(policies, today);
  return (
    <PayRulesForm
      key={JSON.stringify(policy)}
      start={correcting ?? { ...policy, from: today }}
      policies={policies}
      correcting={correcting}
    />
  );
}
