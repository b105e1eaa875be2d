import type { GrossPart, Report } from '@attendance/contract';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Card, Choice, Column, Divider, Heading, ListCard, ListRow, Row, Sheet, Text } from '#ui';
import { useLineTitle } from '../pay-lines';
import { Money } from './money';
import { strings } from './strings';

type Breakdown = 'byCode' | 'byTeam' | 'byJob';

/** What gross is made of: in all and, where the company has them, in each team and each job. */
export function GrossBreakdown({
  report: { byCode, byTeam, byJob, gross },
}: {
  report: Report;
}): ReactNode {
  const t = useStrings(strings);
  const [shown, setShown] = useState<Breakdown | null>(null);
  const breakdowns: Breakdown[] = ['byCode'];
  if (byTeam.some(({ teamId }) => teamId)) breakdowns.push('byTeam');
  if (byJob.some(({ jobId }) => jobId)) breakdowns.push('byJob');

  return (
    <>
      <ListCard>
        <ListRow icon={ChartPie} title={t.madeOf} onPress={() => setShown('byCode')} />
      </ListCard>
      {shown && (
        <Sheet title={t.madeOf} onClose={() => setShown(null)}>
          {breakdowns.length > 1 && (
            <Choice
              label={t.madeOf}
              hideLabel
              options={breakdowns.map((value) => ({ value, label: t.breakdowns[value] }))}
              value={shown}
              onChange={setShown}
            />
          )}
          {shown === 'byCode' && <CodeSums sums={byCode} />}
          {shown === 'byTeam' &&
            byTeam.map((team) => (
              <Part key={team.teamId} name={team.teamName ?? t.noTeam} {...team} />
            ))}
          {shown === 'byJob' &&
            byJob.map((job) => <Part key={job.jobId} name={job.jobName ?? t.noJob} {...job} />)}
          <Divider />
          <Row justify="space-between">
            <Text variant="heading">{t.grossBeforeTax}</Text>
            <Money amount={gross} variant="heading" style={WHOLE} />
          </Row>
          {shown !== 'byCode' && <Text variant="caption">{t.breakdownHints[shown]}</Text>}
        </Sheet>
      )}
    </>
  );
}

const WHOLE = { flexShrink: 0 };

function Part({ name, amount, byCode }: GrossPart & { name: string }): ReactNode {
  return (
    <Card>
      <Row justify="space-between">
        <Heading aria-level={3}>{name}</Heading>
        <Money amount={amount} variant="heading" style={WHOLE} />
      </Row>
      <CodeSums sums={byCode} />
    </Card>
  );
}

function CodeSums({ sums }: { sums: GrossPart['byCode'] }): ReactNode {
  const { hours } = useFormat();
  const titleOf = useLineTitle();
  // Time that a salary or payroll pays for adds nothing here.
  return sums
    .filter(({ amount }) => amount !== '0.00')
    .map((sum) => (
      <Row key={sum.code} align="flex-start">
        <Column gap={0} grow>
          <Text>{titleOf(sum)}</Text>
          {sum.minutes > 0 && <Text variant="caption">{hours(sum.minutes)}</Text>}
        </Column>
        <Money amount={sum.amount} style={WHOLE} />
      </Row>
    ));
}
