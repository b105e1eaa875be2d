import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { RADIUS, Row, Text, themedStyles, Touchable, type ColorName } from '#ui';
import { HEAD_COUNTS, type HeadCount } from './desk-groups';
import { deskStrings } from './strings';

const WORRYING: Partial<Record<HeadCount, ColorName>> = { late: 'attention', not_arrived: 'error' };

interface HeadCountsProps {
  counts: Record<HeadCount, number>;
  chosen: HeadCount | null;
  onChoose: (count: HeadCount | null) => void;
}

export function HeadCounts({ counts, chosen, onChoose }: HeadCountsProps): ReactNode {
  const t = useStrings(deskStrings);
  const format = useFormat();
  const styles = useStyles();

  return (
    <Row gap={8} align="stretch">
      {HEAD_COUNTS.map((name) => {
        const count = counts[name];
        const isChosen = name === chosen;
        return (
          <Touchable
            key={name}
            role="switch"
            aria-checked={isChosen}
            onPress={() => onChoose(isChosen ? null : name)}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Text variant={isChosen ? 'label' : 'caption'}>{t.counts[name]}</Text>
            <Text variant="figure" color={count > 0 ? WORRYING[name] : undefined}>
              {format.decimal(count)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ card, line, primary, primarySoft }) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 5,
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: primarySoft, borderColor: primary },
}));
