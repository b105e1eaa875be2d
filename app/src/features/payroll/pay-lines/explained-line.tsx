import type { TimesheetLine } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat } from '#i18n';
import { Column, Text } from '#ui';
import { explainLine } from './explain-line';
import { useLineTitle } from './use-line-title';

interface ExplainedLineProps {
  line: TimesheetLine;
  /** False for a reader who sees hours only. */
  showsPay?: boolean;
  /** In place of the line's plain title. */
  heading?: ReactNode;
}

/** One line of pay, as arithmetic that a calculator confirms. */
export function ExplainedLine({ line, showsPay = true, heading }: ExplainedLineProps): ReactNode {
  const format = useFormat();
  const title = useLineTitle()(line);
  const { facts, equation, footnotes } = explainLine(format, line, showsPay);
  const figures = equation ?? (heading ? null : line.amount && format.money(line.amount));
  const caption = (text: string): ReactNode => (
    <Text key={text} variant="caption">
      {text}
    </Text>
  );

  return (
    <Column gap={0}>
      {heading ?? caption(title)}
      {facts.map(caption)}
      {figures ? (
        <Text variant={heading ? 'caption' : 'label'} color="text">
          {figures}
        </Text>
      ) : null}
      {footnotes.map(caption)}
    </Column>
  );
}
