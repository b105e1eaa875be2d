import type { ProposedChange, Reply } from '@attendance/contract';
import { monthOf } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '../../i18n';
import { Card, Divider, Heading, Text } from '../../ui';
import { Comparison } from './comparison';
import { strings } from './strings';
import { useCostPreview } from './use-cost-preview';

/** What a form's change would do to pay. Give it nothing while the form is incomplete. */
export function CostPreview({ change }: { change: ProposedChange | null | undefined }): ReactNode {
  return change ? <CostCard change={change} /> : null;
}

function CostCard({ change }: { change: ProposedChange }): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { cost, error } = useCostPreview(change);
  return (
    <Card>
      <Heading>{t.title}</Heading>
      {cost ? (
        <Cost {...cost} />
      ) : (
        <Text color={error ? 'error' : 'muted'}>
          {error ? describeFailure(language, error) : t.working}
        </Text>
      )}
    </Card>
  );
}

function Cost({ unlocked, lastMonth }: Reply<'previewCost'>): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const days = [...new Set(unlocked ? [unlocked.from, unlocked.to] : [])];
  return (
    <>
      {unlocked?.rows.length ? (
        <Comparison title={t.unlocked(days.map(format.date).join(' – '))} {...unlocked} />
      ) : (
        <Text color="muted">{t.nothingMoves}</Text>
      )}
      {lastMonth && lastMonth.rows.length > 0 && (
        <>
          <Divider />
          <Comparison title={t.lastMonth(format.month(monthOf(lastMonth.from)))} {...lastMonth} />
        </>
      )}
    </>
  );
}
