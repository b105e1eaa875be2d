import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { RADIUS, Row, Text, themedStyles, Touchable, type ColorName } from '#ui';
import type { LivePerson } from '../live-rows';
import { HEAD_COUNTS, type HeadCount } from './desk-groups';
import { deskStrings } from './strings';

const WORRYING: Partial<Record<HeadCount, ColorName>> = { late: 'attention', not_arrived: 'error' };

interface HeadCountsProps {
  people: readonly LivePerson[];
  chosen: HeadCount | null;
  onChoose: (count: HeadCount | null) => void;
}

export function HeadCounts({ people, chosen, onChoose }: HeadCountsProps): ReactNode {
  const t = useStrings(deskStrings);
  const format = useFormat();
  const styles = useStyles();

  return (
    <Row gap={8} align="stretch">
      {(Object.keys(HEAD_COUNTS) as HeadCount[]).map((name) => {
        const count = people.filter(HEAD_COUNTS[name]).length;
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
