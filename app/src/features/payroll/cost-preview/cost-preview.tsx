import type { ProposedChange } from '@attendance/contract';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { Card, Heading, Notice, Sheet, Text } from '#ui';
import { signed } from './comparison';
import { Cost, movesIn, OverlapNotice } from './cost';
import { strings } from './strings';
import { useCostPreview } from './use-cost-preview';

interface CostPreviewProps {
  /** Nothing while the form is incomplete. */
  change: ProposedChange | null | undefined;
  /** One line that opens to the rest, to sit above a long form's Save where it cannot be missed. */
  brief?: boolean;
}

/** What a form's change would do to pay. */
export function CostPreview({ change, brief }: CostPreviewProps): ReactNode {
  if (!change) return null;
  return brief ? <CostLine change={change} /> : <CostCard change={change} />;
}

function CostCard({ change }: { change: ProposedChange }): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { cost, error } = useCostPreview(change);
  return (
    <Card>
      <Heading>{t.title}</Heading>
      {cost && <OverlapNotice cost={cost} />}
      {cost ? (
        <Cost cost={cost} />
      ) : (
        <Text color={error ? 'error' : 'muted'}>
          {error ? describeFailure(language, error) : t.working}
        </Text>
      )}
    </Card>
  );
}

function CostLine({ change }: { change: ProposedChange }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { cost, error } = useCostPreview(change);
  const [isOpen, setIsOpen] = useState(false);
  const { unlocked, lastMonth } = cost ? movesIn(format, cost) : {};
  const move = unlocked ?? lastMonth;
  const waiting = error ? describeFailure(format.language, error) : t.working;

  return (
    <>
      {cost && <OverlapNotice cost={cost} />}
      {move ? (
        <Notice
          icon={Coins}
          title={t.inBrief(signed(format, move.difference), move.rows.length)}
          body={move.title}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Notice
          tone="neutral"
          icon={Coins}
          title={t.title}
          body={cost ? t.nothingMoves : waiting}
        />
      )}
      {cost && isOpen && (
        <Sheet title={t.title} onClose={() => setIsOpen(false)}>
          <Cost cost={cost} />
        </Sheet>
      )}
    </>
  );
}
