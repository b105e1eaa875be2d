import type { RequestFields, RequestStatus } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Pill, Row, Text, type Tone } from '#ui';
import { statusStrings } from './strings';

const TONE_OF: Record<RequestStatus, Tone> = {
  open: 'attention',
  approved: 'primary',
  declined: 'error',
  withdrawn: 'neutral',
  cancelled: 'neutral',
  lapsed: 'neutral',
};

interface RequestSummaryProps {
  request: RequestFields;
  title: string;
  caption: string;
  warning?: string | null;
  /** The words of whoever asked, and of whoever decided. */
  reason: string | null;
  answer: string | null;
  children?: ReactNode;
}

/** What was asked, whatever its subject, and what became of it. */
export function RequestSummary({
  request: { status, decidedAt, decidedBy },
  title,
  caption,
  warning,
  reason,
  answer,
  children,
}: RequestSummaryProps): ReactNode {
  const statuses = useStrings(statusStrings);
  const format = useFormat();
  return (
    <Column gap={8} style={{ paddingVertical: 14 }}>
      <Row align="flex-start">
        <Column gap={0} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{caption}</Text>
        </Column>
        <Pill label={statuses[status]} tone={TONE_OF[status]} />
      </Row>
      {warning ? <Text color="attention">{warning}</Text> : null}
      {reason ? <Text>{`“${reason}”`}</Text> : null}
      {decidedBy && decidedAt ? (
        <Column gap={0}>
          <Text variant="caption">{`${format.person(decidedBy)} · ${format.dateTime(decidedAt)}`}</Text>
          {answer ? <Text>{`“${answer}”`}</Text> : null}
        </Column>
      ) : null}
      {children}
    </Column>
  );
}
