import type { Timesheet } from '@attendance/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useToday } from '#runtime';
import { Button, Card, Column, Divider, Heading, Row, Text } from '#ui';
import { ExplainedLine, useLineTitle } from '../pay-lines';
import { strings } from './strings';

const SHOWN_AT_FIRST = 4;

interface GrossCardProps {
  timesheet: Timesheet;
  /** Leaves the room to what is below it. */
  startsFolded: boolean;
}

/** A period's whole pay, line by line. */
export function GrossCard({
  timesheet: { gross, payLines, to },
  startsFolded,
}: GrossCardProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const titleOf = useLineTitle();
  const [showsAll, setShowsAll] = useState(false);
  if (payLines.length === 0) return null;
  // An adjustment is the one line that nobody could have expected.
  const shown = payLines.filter(
    ({ kind }, index) =>
      showsAll || (!startsFolded && (index < SHOWN_AT_FIRST || kind === 'adjustment')),
  );

  const headingOf = (line: Timesheet['payLines'][number]): ReactNode => (
    <Row align="flex-start" justify="space-between">
      <Row wrap grow gap={8} style={{ rowGap: 0 }}>
        <Text variant="strong">{titleOf(line)}</Text>
        <Text variant="caption">
          {[...new Set([line.from, line.to])].map(format.dayOfMonth).join(' – ')}
        </Text>
      </Row>
      {line.amount ? (
        <Text variant="strong" style={{ flexShrink: 0 }}>
          {format.money(line.amount)}
        </Text>
      ) : null}
    </Row>
  );

  return (
    <Card>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Column gap={0}>
          <Heading>{t.gross}</Heading>
          <Text variant="caption">{t.beforeTax}</Text>
        </Column>
        <Text variant="figure" color={gross ? 'text' : 'attention'}>
          {gross ? format.money(gross) : t.rateMissing}
        </Text>
      </Row>
      {payLines.some((line) => line.to > today && line.amount) && (
        <Text variant="caption">{t.countsAhead(format.dayOfMonth(to))}</Text>
      )}
      {shown.map((line, index) => (
        <Fragment key={index}>
          <Divider />
          <ExplainedLine line={line} heading={headingOf(line)} />
        </Fragment>
      ))}
      {shown.length < payLines.length && (
        <Button
          label={t.showLines(payLines.length)}
          look="soft"
          compact
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
