import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery } from '#runtime';
import { RateForm } from './rate-form';
import { strings } from './strings';

export default function RatesScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ memberId, from }] = useParams<'CorrectRate'>();
  const rates = useQuery('listRates', { params: { id: memberId } });
  const correcting = rates.data?.items.find((rate) => rate.from === from);

  if (!rates.data || (from && !correcting)) return <MissingScreen title={t.title} query={rates} />;
  const { employee, items, revision, hasLockedDays } = rates.data;
  return (
    <RateForm
      key={`${memberId} ${from}`}
      memberId={memberId}
      employee={employee}
      rates={items}
      revision={revision}
      hasLockedDays={hasLockedDays}
      correcting={correcting}
    />
  );
}
