import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery } from '#runtime';
import { RateForm } from './rate-form';
import { strings } from './strings';

export default function RatesScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ memberId, from }] = useParams<'CorrectRate'>();
  const rates = useQuery('listRates', { params: { id: memberId } });
  const member = useQuery('getMember', { params: { id: memberId } });
  const correcting = rates.data?.items.find((rate) => rate.from === from);
  if (!rates.data || (from && !correcting)) return <MissingScreen title={t.title} query={rates} />;
  if (!member.data) return <MissingScreen title={t.title} query={member} />;
  return (
    <RateForm
      key={`${memberId} ${from}`}
      member={member.data}
      history={rates.data}
      correcting={correcting}
    />
  );
}
