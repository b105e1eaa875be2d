import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Column, Pill, Row, Text, TOUCH_SIZE, Touchable } from '#ui';
import { strings } from '../strings';
import type { RotaWords } from './use-rota-words';
import type { RotaWeek } from './use-week';

interface WeekFiguresProps {
  week: RotaWeek;
  words: RotaWords;
  onWarnings: () => void;
}

export function WeekFigures({ week, words, onWarnings }: WeekFiguresProps): ReactNode {
  const t = useStrings(strings);
  const { minutes, cents, warningCount, withNoRate, isStale } = week.sums;
  if (!week.query.data) return null;
  return (
    <Row wrap justify="space-between" gap={4}>
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text color="muted">
          <Text variant="strong">{words.hours(minutes)}</Text> {t.planned}
        </Text>
        {week.showsCost && (
          <Text color="muted" aria-busy={isStale}>
            <Text variant="strong" color={isStale ? 'muted' : 'text'}>
              {words.cost(cents) + (withNoRate > 0 ? '+' : '')}
            </Text>
            {` ${t.withPremiums}`}
          </Text>
        )}
      </Column>
      {warningCount > 0 && (
        <Touchable onPress={onWarnings} style={{ minHeight: TOUCH_SIZE, justifyContent: 'center' }}>
          <Pill tone="attention" label={t.warnings(warningCount)} />
        </Touchable>
      )}
    </Row>
  );
}
